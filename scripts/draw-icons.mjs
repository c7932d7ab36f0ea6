// Draws the app icon and writes every size that the phones and the browser use.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const GREEN = '#7bc158';
const STAR =
  'M0-15 4.6-5.6 14.9-4.2 7.4 3 9.2 13.3 0 8.4-9.2 13.3-7.4 3-14.9-4.2-4.6-5.6Z';
const SEAMS = `
  <circle r="17"/>
  <path d="M0-17V17M-17 0H17M-11.5-12.5C-4.5-6-4.5 6-11.5 12.5M11.5-12.5C4.5-6 4.5 6 11.5 12.5"/>`;

/** A ball in a tilted instant photo, with the star of a visited arena. It fits a circle of radius 50. */
const MARK = `
  <g transform="rotate(-7)">
    <rect x="-27" y="-32.5" width="57" height="69" rx="2" opacity=".18"/>
    <rect x="-28.5" y="-34.5" width="57" height="69" rx="2" fill="#fffefa"/>
    <rect x="-23.5" y="-29.5" width="47" height="47" fill="#1d2133"/>
    <rect x="-23.5" y="4" width="47" height="13.5" fill="#e2b074"/>
    <g transform="translate(0 -6) rotate(24)" fill="none" stroke="#1d2133" stroke-width="1.5">
      <circle r="17" fill="#f2842b"/>${SEAMS}
    </g>
    <path d="M-21 26.5q3-4 5-1t5-.5 5 .5 8-.5" fill="none" stroke="#222" stroke-width="1.6" stroke-linecap="round"/>
    <path transform="translate(22 25) rotate(14) scale(.8)" d="${STAR}" fill="#d0281e" stroke="#fffefa" stroke-width="5" stroke-linejoin="round" paint-order="stroke"/>
  </g>`;

/** Android tints this one itself, so only its outline counts. */
const OUTLINE = `
  <g transform="rotate(-7)">
    <path fill-rule="evenodd" d="M-28.5-34.5h57v69h-57ZM-23.5-29.5v47h47v-47Z"/>
    <g transform="translate(0 -6) rotate(24)" fill="none" stroke="#000" stroke-width="2.5">${SEAMS}</g>
  </g>`;

const drawing = (side, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${content}</svg>`;

const onGreen = corner =>
  drawing(
    100,
    `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${GREEN}"/>${MARK}`,
  );

const SQUARE = onGreen(0);
const ROUNDED = onGreen(22);

/** A launcher may cut an adaptive icon down to the middle 66 of its 108 units. */
const ADAPTIVE_SIDE = 160;

async function write(file, svg, pixels) {
  await mkdir(path.dirname(file), { recursive: true });
  const image = sharp(Buffer.from(svg), { density: 900 }).resize(
    pixels,
    pixels,
  );
  // The App Store refuses an icon with an alpha channel.
  await (svg === SQUARE ? image.removeAlpha() : image).png().toFile(file);
}

async function drawAll() {
  const ios = 'ios/ArenaLogbook/Images.xcassets';
  await write(`${ios}/AppIcon.appiconset/icon.png`, SQUARE, 1024);
  for (const scale of [2, 3]) {
    await write(
      `${ios}/LaunchLogo.imageset/logo@${scale}x.png`,
      ROUNDED,
      120 * scale,
    );
  }

  const android = 'android/app/src/main/res';
  const densities = { hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
  for (const [density, scale] of Object.entries(densities)) {
    const icon = `${android}/mipmap-${density}/ic_launcher`;
    await write(`${icon}.png`, ROUNDED, 48 * scale);
    await write(
      `${icon}_foreground.png`,
      drawing(ADAPTIVE_SIDE, MARK),
      108 * scale,
    );
    await write(
      `${icon}_monochrome.png`,
      drawing(ADAPTIVE_SIDE, OUTLINE),
      108 * scale,
    );
  }
  await write(`${android}/drawable-xxxhdpi/launch_logo.png`, ROUNDED, 480);

  await write('public/favicon.png', ROUNDED, 64);
  await write('public/apple-touch-icon.png', SQUARE, 180);
}

drawAll();
