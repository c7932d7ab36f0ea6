import { FONT_SLICES, fontFaceRule } from '@/device/web/webFonts';

import type * as Phone from './fonts';

const sheet = document.createElement('style');
sheet.textContent = FONT_SLICES.map(fontFaceRule).join('');
document.head.append(sheet);

/** Text shows at once in a system font, and each slice is fetched when a character needs it. */
export const useFontsReady: typeof Phone.useFontsReady = () => true;
