import fc from 'fast-check';
import i18next from 'i18next';

import { startTranslations } from '@/i18n/start';
import { overlapArea, safeArea } from '@/rules/cards/box';
import { lineBox, SMALLEST_FONT } from '@/rules/cards/text';
import { contrast } from '@/style/contrast';
import { RECAP_FIGURES } from '@/type/stats';
import { addDays } from '@/utils/dates';

import { aPhoto } from '../../../test/builders';
import { contentOf } from '../../../test/content';
import {
  clubGames,
  contextWith,
  LOGBOOK,
  seen,
} from '../../../test/statsLogbook';
import { collectionOf, collectionScene } from './collectionScene';
import { recapOf, spreadOut } from './recap';
import { recapFactsOf, teaserOf, withoutFigures } from './recapFacts';
import { seasonToOffer } from './recapOffer';
import { recapPages } from './recapPages';

startTranslations('en');

const CONTEXT = contextWith({
  games: clubGames('2024-11-01', 'W'.repeat(12).padEnd(20, 'L')),
});

function pagesOf({
  logbook = LOGBOOK,
  season = '2024-25',
  context = CONTEXT,
  language = 'en',
  size = 'story',
  change = facts => facts,
} = {}) {
  const t = i18next.getFixedT(language);
  const facts = recapFactsOf(recapOf(logbook, season, context), {
    ...context,
    t,
    language,
  });
  return recapPages(change(facts), size, t);
}

const textOf = scene => scene.lines.map(({ text }) => text).join(' ');
const textsOf = options =>
  Object.fromEntries(
    pagesOf(options).map(({ id, scene }) => [id, textOf(scene)]),
  );
const hiding = hidden => ({ change: facts => withoutFigures(facts, hidden) });

test('a season’s recap has the figures worked out by hand', () => {
  const recap = recapOf(LOGBOOK, '2024-25', CONTEXT);
  expect(recap.run).toEqual(['win', 'win', 'draw', 'loss', 'loss']);
  expect(recap.photos.map(({ id }) => id)).toEqual(['a', 'c', 'b']);
  // (3 × 1 + 2 × 4) degrees × 289.107 km = 3,180 km, or 0.08 of 40,075.
  expect(textsOf()).toEqual({
    cover:
      '2024-25 My season in the stands us 7 games 2–2–1 Win rate 40.0% 3,180 km 0.08 × round the Earth 3 arenas 2 first visits 2 wins Longest streak −20.0 pt vs the club’s win rate',
    results: expect.stringMatching(
      /2–2–1 .* 40\.0% .* 60\.0% 1–1–1 At home 1–1 Away/,
    ),
    travel: expect.stringMatching(/3,180 km .* Farthest trip Far$/),
    places: expect.stringMatching(
      /2 first visits Far Gym 3 arenas 2 \/ 47 prefectures$/,
    ),
    bestGame: expect.stringMatching(/us 90 a 70 2024\.10\.06 \(Sun\) Near$/),
    album: '2024-25 us From my seat',
  });
  expect(textsOf({ language: 'ja' }).cover).toContain(
    '地球0.08周 3 アリーナ うち初上陸 2',
  );
});

test('the best game is the biggest win, else the closest game, else the latest that was played', () => {
  const bestOf = (logbook, teamId) =>
    recapOf(logbook, null, contextWith({ teamId })).bestGame?.id;
  expect(bestOf(LOGBOOK, 'a')).toBe('2025-06-30');
  expect(bestOf(LOGBOOK, null)).toBe('2024-12-01');
  expect(bestOf([LOGBOOK[0], LOGBOOK[6]], 'us')).toBe('2024-10-05');
  expect(bestOf([LOGBOOK[0]], 'us')).toBeUndefined();
});

test('home, companions and memos are on no card', () => {
  for (const season of ['2024-25', null]) {
    expect(JSON.stringify(pagesOf({ season }))).not.toMatch(
      /Hometown|Mum|Dad|secret/,
    );
  }
});

test.each(
  Object.entries({
    games: /7 games/,
    record: /\d–\d/,
    winRate: /%/,
    distance: /km|Earth/,
    streak: /streak/,
    luck: /club/,
    arenas: /3 arenas|prefectures/,
    firstVisits: /first visit/i,
    bestGame: /best game/,
  }),
)('%s can be switched off on every card', (figure, words) => {
  const all = options => Object.values(textsOf(options)).join(' ');
  expect(all()).toMatch(words);
  expect(all(hiding([figure]))).not.toMatch(words);
});

test('so can the photos and the run, and the cover stays with nothing on it', () => {
  const pages = pagesOf(hiding(['photos', 'run']));
  expect(pages.map(({ id }) => id)).toEqual([
    'cover',
    'travel',
    'places',
    'bestGame',
  ]);
  expect(JSON.stringify(pages)).not.toContain('.jpg');
  expect(textsOf(hiding(RECAP_FIGURES))).toEqual({
    cover: '2024-25 My season in the stands us',
  });
});

test('the paywall’s preview masks what Stats would tell', () => {
  expect(textsOf({ change: teaserOf }).cover).toMatch(
    /7 games 2–2–1 Win rate \?\?\.\?% \?,\?\?\? km \?\.\?\? × .* \? wins .* \?\?\.\? pt/,
  );
});

test('photos are spread from the first game to the last', () => {
  expect(spreadOut([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([1, 4, 7]);
  expect([0, 1, 3].map(count => spreadOut([1, 2], count))).toEqual([
    [],
    [1],
    [1, 2],
  ]);
});

test('a recap is offered from June to September, once the season’s games are over', () => {
  const played = LOGBOOK.slice(2);
  const offer = (today, records = played, games = []) =>
    seasonToOffer(records, contextWith({ games }).catalog, today);
  expect(
    ['2025-05-31', '2025-06-01', '2025-09-30', '2025-10-01', '2026-07-01'].map(
      day => offer(day),
    ),
  ).toEqual([null, '2024-25', '2024-25', null, null]);
  expect(offer('2025-06-01', played, clubGames('2025-06-02', '?'))).toBeNull();
  expect(offer('2025-06-30', LOGBOOK)).toBeNull();
  expect(offer('2025-07-01', LOGBOOK)).toBe('2024-25');
});

function faultsOf({ size, ground, shapes, lines, pictures }) {
  const [, right, left] =
    /^M0 0H100V(.+)L0 (.+)Z/.exec(shapes[0].d)?.map(Number) ?? [];
  const groundAt = (x, y) =>
    y < left + ((right - left) * x) / 100 ? shapes[0].fill : ground;
  const boxes = [...lines.map(lineBox), ...pictures.map(({ box }) => box)];
  return [
    ...pictures.filter(({ box }) => box.h < 15).map(() => 'a thin photo'),
    ...lines.flatMap((line, at) => {
      const { x, y, w, h } = boxes[at];
      const faults = {
        cut: line.text.includes('…'),
        tiny: !(line.size >= SMALLEST_FONT),
        outside: overlapArea(boxes[at], safeArea(size)) < w * h - 1e-6,
        overlapping: boxes
          .slice(at + 1)
          .some(other => overlapArea(boxes[at], other) > 1e-6),
        unreadable: [groundAt(x, y), groundAt(x + w, y + h)].some(
          under => contrast(line.colour, under) < 4.5,
        ),
      };
      return Object.keys(faults)
        .filter(fault => faults[fault])
        .map(fault => `${size}: "${line.text}" is ${fault}`);
    }),
    ...shapes
      .filter(({ d }) => /NaN|Infinity/.test(d))
      .map(() => 'a broken shape'),
  ];
}

test('every card is whole and readable for any club, logbook, language, size and switches', async () => {
  const { teams, arenas } = await contentOf();
  const fans = fc.sample(
    fc.record({
      team: fc.constantFrom(...teams),
      count: fc.constantFrom(1, 2, 5, 22, 29, 86, 200),
      firstArena: fc.nat(arenas.length),
      lacks: fc.subarray(['club', 'home', 'photos', 'scores'], {
        maxLength: 2,
      }),
      hidden: fc.oneof(fc.constant([]), fc.subarray([...RECAP_FIGURES])),
      season: fc.constantFrom('2024-25', null),
      language: fc.constantFrom('ja', 'en'),
      size: fc.constantFrom('story', 'feed'),
    }),
    { seed: 19, numRuns: 150, unbiased: true },
  );
  const days = Array.from({ length: 200 }, (_, at) =>
    addDays('2025-05-01', -at),
  );
  const faults = fans.flatMap(
    ({ team, count, firstArena, lacks, hidden, ...look }) => {
      const has = (what, value) => (lacks.includes(what) ? null : value);
      const visited = days
        .slice(0, count)
        .map((_, at) => arenas[(firstArena + (at % 90)) % arenas.length]);
      const logbook = visited.map((arena, at) =>
        seen(days[at], arena.id, '', has('scores', [100 + (at % 7), 102]), {
          [at % 2 ? 'awayTeamId' : 'homeTeamId']: team.id,
          [at % 2 ? 'homeTeamId' : 'awayTeamId']:
            teams[(firstArena + at) % teams.length].id,
          title:
            at % 2
              ? 'FIBAバスケットボールワールドカップ2027 アジア地区予選'
              : '',
          photos: has('photos', [aPhoto()]) ?? [],
        }),
      );
      const context = contextWith({
        teams,
        arenas,
        games: clubGames('2024-11-01', 'WWL'.repeat(7), {
          homeTeamId: team.id,
        }),
        teamId: has('club', team.id),
        home: has('home', { lat: 26.2, lon: 127.7 }),
      });
      return [
        ...pagesOf({ logbook, context, ...look, ...hiding(hidden) }).map(
          ({ scene }) => scene,
        ),
        collectionScene(
          collectionOf(visited, team.colour),
          look.size,
          i18next.getFixedT(look.language),
        ),
      ].flatMap(faultsOf);
    },
  );
  expect([...new Set(faults)].slice(0, 15)).toEqual([]);
});
