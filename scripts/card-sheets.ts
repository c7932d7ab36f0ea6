// Draws a contact sheet for each theme: every size, over the cases that are hardest to make look good.
// Usage: npm run build:web && npx tsx scripts/card-sheets.ts [folder] [ja-JP | en-US]

import { mkdir } from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from '../e2e/support/browser';
import { chooseLook, openCardEditor } from '../e2e/support/cardEditor';
import { seedLogbook } from '../e2e/support/seed';
import { startTestServer } from '../server/testing';
import { toggled, withCaption } from '../src/rules/cards/design';
import { STANDARD_DESIGN } from '../src/rules/cards/layouts';
import { CARD_PIXELS, CARD_SIZES, CARD_THEMES } from '../src/type/card';
import { aPhoto, aRecord } from '../test/builders';
import { contentOf, FIXTURE_FOLDERS } from '../test/content';

const [folder = 'dist/card-sheets', locale = 'ja-JP'] = process.argv.slice(2);
const contentDirs = FIXTURE_FOLDERS.slice(0, 1);
const WIDTH = 360;
const GAP = 16;

/** Each takes the latest real game that its team won or lost. */
const CASES = [
  { team: 'chiba-jets', photos: ['blue'] },
  // A pale club, a loss and no photo.
  { team: 'ryukyu-golden-kings', lost: true },
  // A nearly black club, with a collage and a caption.
  {
    team: 'utsunomiya-brex',
    photos: ['gold', 'blue', 'red'],
    caption: 'はるばる来てよかった！',
  },
  // A national team, on a bright photo.
  { team: 'jpn-m', photos: ['day'], caption: '声が枯れるまで応援した' },
  // Long typed names, with no side.
  {
    team: 'alvark-tokyo',
    photos: ['red'],
    record: {
      homeTeamId: 'local:福岡大学附属大濠高等学校',
      awayTeamId: 'local:仙台大学附属明成高等学校',
      arenaId: 'local:国立代々木競技場となりの区民総合スポーツセンター',
      scheduleGameId: null,
      favouriteSide: null,
    },
  },
  // No score.
  {
    team: 'hiroshima-dragonflies',
    record: {
      homeScore: null,
      awayScore: null,
      scheduleGameId: null,
      scoreTyped: true,
    },
  },
  { team: 'jpn-w', hidden: ['photo' as const] },
];

/** An arena from the stands, drawn to stand in for a photo. */
function arenaPhoto(stands: string, trim: string) {
  const scatter = (seed: number) => Math.abs(Math.sin(seed) * 9973) % 1;
  const shirts = [trim, '#ffffff', '#d9a884', trim, '#59637a'];
  const crowd = Array.from({ length: 9000 }, (_, at) => {
    const y = 150 + scatter(at * 3 + 1) * 900;
    return `<circle cx="${scatter(at * 7 + 2) * 1600}" cy="${y}" r="${1 + (y / 170) * scatter(at)}" fill="${shirts[at % 5]}" opacity="${y / 1200}"/>`;
  });
  const lamps = [170, 480, 800, 1120, 1430].map(
    x => `<circle cx="${x}" cy="70" r="130" fill="url(#lamp)"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <radialGradient id="lamp"><stop stop-color="#fff"/><stop offset=".15" stop-color="#fff" stop-opacity=".5"/><stop offset="1" stop-color="${trim}" stop-opacity="0"/></radialGradient>
    <rect width="1600" height="1200" fill="${stands}"/>${crowd.join('')}${lamps.join('')}
    <path d="M0 330Q800 420 1600 330" fill="none" stroke="${trim}" stroke-width="20"/>
    <path d="M380 660H1220L1700 1200H-100Z" fill="${trim}"/>
    <g stroke="#fff" stroke-width="5" fill="none">
      <path d="M420 680H1180L1580 1210H20Z" fill="#e6b877"/>
      <path d="M725 680H875L905 830H695Z" fill="${trim}"/>
      <path d="M490 680C330 1060 1270 1060 1110 680M720 830C720 900 880 900 880 830M735 500h130v85h-130zM778 540h44v34h-44z"/>
      <ellipse cx="800" cy="1200" rx="190" ry="80"/><ellipse cx="800" cy="578" rx="24" ry="6" stroke="#f26a1b"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function seedCases(page: Page) {
  const { games } = await contentOf(contentDirs);
  const played = games
    .filter(game => game.status === 'final' && game.arenaId)
    .sort((first, second) => second.date.localeCompare(first.date));
  const recordOf = ({
    id,
    date,
    arenaId,
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
  }) =>
    aRecord({
      id,
      gameDate: date,
      scheduleGameId: id,
      arenaId,
      homeTeamId,
      awayTeamId,
      homeScore,
      awayScore,
    });

  const records = CASES.map(
    ({ team, lost = false, photos = [], record }, at) => {
      const game = played.find(
        one =>
          team ===
          (one.homeScore > one.awayScore === lost
            ? one.awayTeamId
            : one.homeTeamId),
      );
      played.splice(played.indexOf(game), 1);
      return {
        ...recordOf(game),
        id: `case-${at}`,
        favouriteSide: game.homeTeamId === team ? 'home' : 'away',
        photos: photos.map(name => aPhoto({ id: `${name}-${at}` })),
        ...record,
      };
    },
  );
  const cards = CASES.map(({ photos, caption = '', hidden = [] }, at) => ({
    ...hidden.reduce(toggled, withCaption(STANDARD_DESIGN, caption)),
    photoCount: photos?.length ?? 1,
    milestone: at === 1 || at === 2 ? ('season' as const) : null,
    id: `case-${at}`,
    updatedAt: records[at].updatedAt,
  }));
  const pictures = {
    blue: await arenaPhoto('#0c1220', '#00a6ce'),
    red: await arenaPhoto('#170b12', '#e0182d'),
    gold: await arenaPhoto('#10131c', '#e2b93b'),
    day: await arenaPhoto('#f4f6f8', '#9fd0f0'),
  };
  const earlier = played.filter((_, at) => at % 4 === 0).map(recordOf);
  await seedLogbook(
    page,
    { records: [...records, ...earlier], cards },
    path => pictures[/\/([a-z]+)-/.exec(path)[1]],
  );
}

const heightOf = (size: string) =>
  (WIDTH * CARD_PIXELS[size].height) / CARD_PIXELS[size].width;

function writeSheet(name: string, rows: { size: string; cards: Buffer[] }[]) {
  let top = GAP;
  const tiles = rows.flatMap(({ size, cards }) => {
    const row = cards.map((input, at) => ({
      input,
      top,
      left: GAP + at * (WIDTH + GAP),
    }));
    top += heightOf(size) + GAP;
    return row;
  });
  const width = GAP + rows[0].cards.length * (WIDTH + GAP);
  return sharp({
    create: { width, height: top, channels: 3, background: '#e1e1dc' },
  })
    .composite(tiles)
    .toFile(`${folder}/${name}.png`);
}

async function drawCards(page: Page) {
  const cards: Record<string, Buffer[]> = {};
  for (const at of CASES.keys()) {
    await openCardEditor(page, `case-${at}`);
    await page.addStyleTag({
      content: '[data-testid=card-safe-area] { display: none }',
    });
    for (const size of CARD_SIZES) {
      await chooseLook(page, 'size', size);
      for (const theme of CARD_THEMES) {
        await chooseLook(page, 'theme', theme);
        const shot = await page
          .getByTestId('card-canvas')
          .screenshot({ type: 'jpeg', quality: 95 });
        (cards[`${theme} ${size}`] ??= []).push(
          await sharp(shot).resize(WIDTH, heightOf(size)).png().toBuffer(),
        );
      }
    }
  }
  return cards;
}

async function main() {
  const server = await startTestServer({ contentDirs });
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      locale,
      viewport: { width: WIDTH + 32, height: 1200 },
      deviceScaleFactor: 2,
    });
    await seedCases(page);
    const cards = await drawCards(page);
    await mkdir(folder, { recursive: true });
    for (const theme of CARD_THEMES) {
      await writeSheet(
        theme,
        CARD_SIZES.map(size => ({ size, cards: cards[`${theme} ${size}`] })),
      );
    }
    const caseFor = { feed: 0, story: 2, square: 1 };
    await writeSheet(
      'overview',
      CARD_SIZES.map(size => ({
        size,
        cards: CARD_THEMES.map(
          theme => cards[`${theme} ${size}`][caseFor[size]],
        ),
      })),
    );
    console.log(`The sheets are in ${folder}.`);
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
