// Copies the font slices that src/device/web/webFonts.ts names into the browser app.
import { cpSync } from 'node:fs';

const STYLES = {
  'zen-maru-gothic': '500-normal|700-normal',
  yomogi: '400-normal',
  'barlow-condensed': '700-normal|800-italic',
};

for (const [name, styles] of Object.entries(STYLES)) {
  const slice = new RegExp(`-(\\d+|latin|latin-ext)-(${styles})\\.woff2$`);
  cpSync(`node_modules/@fontsource/${name}/files`, 'dist/web/fonts', {
    recursive: true,
    filter: file => file.endsWith('files') || slice.test(file),
  });
}
