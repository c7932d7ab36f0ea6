/** Both native projects link src/assets/fonts, so the fonts are there from launch. */
export function useFontsReady(): boolean {
  return true;
}
