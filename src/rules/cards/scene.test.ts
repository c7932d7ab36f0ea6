import fc from 'fast-check';

import { gameTitle } from '@/rules/schedule/gameTitle';
import { contrast, mixed } from '@/style/contrast';
import {
  CARD_PARTS,
  layoutSchema,
  MAIN_PARTS,
  MAX_CAPTION_LENGTH,
} from '@/type/card';

import { LOOKS, someFacts } from '../../../test/cards';
import { contentOf } from '../../../test/content';
import {
  boundsOf,
  centreOf,
  cornersOf,
  overlapArea,
  placementOf,
  rotated,
  safeArea,
} from './box';
import { collageCells } from './crop';
import { rearranged, restyled, withCaption } from './design';
import { moved, withPlacement } from './edits';
import { STANDARD_DESIGN, startingLayout } from './layouts';
import { SMALLEST } from './parts';
import { groundOnCard } from './readability';
import { sceneOf } from './scene';
import { lineBox, SMALLEST_FONT } from './text';

const content = contentOf();
const CAPTION = '声'.repeat(MAX_CAPTION_LENGTH);

const SWITCHES = Array.from({ length: 2 ** CARD_PARTS.length }, (_, bits) =>
  CARD_PARTS.filter((_part, at) => Math.floor(bits / 2 ** at) % 2),
).filter(on => MAIN_PARTS.some(part => on.includes(part)));

const designWith = (look, on) => ({
  ...STANDARD_DESIGN,
  ...look,
  layout: startingLayout(look, on),
  caption: CAPTION,
});

/** Games between real teams in real arenas, in either language. */
async function anyFacts() {
  const { teams, arenas, games } = await content;
  const anyScore = fc.integer({ min: 0, max: 200 });
  return fc
    .record({
      isEnglish: fc.boolean(),
      pair: fc.tuple(fc.constantFrom(...teams), fc.constantFrom(...teams)),
      scores: fc.option(fc.tuple(anyScore, anyScore)),
      arena: fc.constantFrom(...arenas),
      game: fc.constantFrom(...games),
      lead: fc.constantFrom('home', 'away'),
      hasSide: fc.boolean(),
    })
    .map(({ isEnglish, pair, scores, arena, game, lead, hasSide }) => {
      const [home, away] = pair.map((team, at) => ({
        short: (isEnglish && team.shortNameEn) || team.shortName,
        full: (isEnglish && team.nameEn) || team.name,
        colour: team.colour,
        score: scores?.[at] ?? null,
      }));
      return someFacts({
        home,
        away,
        lead,
        stamp: scores && hasSide ? { result: 'draw', word: 'DRAW' } : null,
        venue: (isEnglish && arena.nameEn) || arena.name,
        milestones: {
          ...someFacts().milestones,
          title: gameTitle(game, isEnglish ? 'en' : 'ja'),
        },
      });
    });
}

/** The hardest photo for white type is a white one. */
function whitePhotoAt({ y }, frame, shade) {
  const offset = (y - frame.y) / frame.h;
  const from = shade.findLast(stop => stop.offset <= offset);
  const to = shade.find(stop => stop.offset >= offset);
  const share = (offset - from?.offset) / (to?.offset - from?.offset) || 0;
  const opacity =
    from && to ? from.opacity + (to.opacity - from.opacity) * share : 0;
  return mixed('#ffffff', '#000000', opacity);
}

/** Every line of a scene, with the corners of its letters on the card and the ground under each. */
function linesOf({ backdrop, parts, photoOverlay }) {
  const printed = {
    frame: { x: 0, y: 0, w: 0, h: 0 },
    placement: { turn: 0 },
    beneath: { backdrop },
    drawing: backdrop,
  };
  return [printed, ...parts].flatMap(({ frame, placement, drawing, beneath }) =>
    (drawing.lines ?? []).map(line => {
      const corners = cornersOf(lineBox(line)).map(({ x, y }) =>
        rotated(
          { x: frame.x + x, y: frame.y + y },
          placement.turn,
          centreOf(frame),
        ),
      );
      // The stamp, the milestone and a count on a photo bring their own ground.
      const tag = placement.part && drawing.shapes?.[0];
      const own =
        tag && !tag.transform && mixed('#ffffff', tag.fill, tag.opacity ?? 1);
      const groundAt = corner =>
        own ||
        groundOnCard(corner, beneath) ||
        (beneath.photo &&
          whitePhotoAt(corner, beneath.photo.frame, photoOverlay.shade));
      return {
        ...line,
        part: placement.part,
        level: lineBox(line),
        box: boundsOf(corners),
        grounds: new Set(corners.map(groundAt)),
        isOutlined: drawing.outlines?.some(({ text }) => text === line.text),
      };
    }),
  );
}

const isUnreadable = ({ colour, grounds, shadow }) =>
  [...grounds].some(ground =>
    // On a picture, grey type has its shadow to make up the difference.
    ground ? contrast(shadow ? '#ffffff' : colour, ground) < 4.5 : !shadow,
  );

function faultsOf(facts, design) {
  const scene = sceneOf(facts, design);
  const lines = linesOf(scene);
  const pictures = scene.parts.filter(({ drawing }) => drawing.shapes);
  return lines.flatMap((line, at) => {
    const { box, part } = line;
    const faults = {
      cut: line.text.includes('…'),
      tiny: line.size < SMALLEST_FONT - 1e-9,
      outside: overlapArea(box, safeArea(design.size)) < box.w * box.h - 1e-6,
      overlapping: lines
        .slice(at + 1)
        .some(
          other =>
            (other.part === part
              ? overlapArea(line.level, other.level)
              : overlapArea(box, other.box)) > 1e-6,
        ),
      covered: pictures.some(
        one =>
          one.placement.part !== part && overlapArea(box, one.frame) > 1e-6,
      ),
      unreadable: isUnreadable(line),
    };
    const shown = scene.parts.map(({ placement }) => placement.part);
    return Object.keys(faults)
      .filter(fault => faults[fault])
      .map(
        fault =>
          `${design.theme} ${design.size} (${shown}): "${line.text}" is ${fault}`,
      );
  });
}

describe('a starting layout', () => {
  it.each(LOOKS)(
    'of $theme $size is sound under every set of switches',
    async look => {
      const games = fc.sample(await anyFacts(), {
        seed: LOOKS.indexOf(look),
        numRuns: SWITCHES.length,
        unbiased: true,
      });
      const faults = SWITCHES.flatMap((on, at) => {
        const design = designWith(look, on);
        layoutSchema.parse(design.layout);
        const small = sceneOf(games[at], design).parts.filter(
          ({ frame, placement: { part } }) =>
            frame.w < SMALLEST[part].w - 1e-6 ||
            frame.h < SMALLEST[part].h - 1e-6,
        );
        return [
          ...faultsOf(games[at], design),
          ...small.map(({ placement }) => `${on}: small ${placement.part}`),
        ];
      });
      expect(faults.slice(0, 5)).toEqual([]);
    },
  );

  it('shows every team in its colour, and every arena, whole and at 4.5:1', async () => {
    const { teams, arenas } = await content;
    const venues = arenas.flatMap(({ name, nameEn }) => [name, nameEn]);
    const sides = teams.flatMap(
      ({ name, shortName, nameEn, shortNameEn, colour }) => [
        { full: name, short: shortName, colour },
        { full: nameEn, short: shortNameEn, colour },
      ],
    );
    // Square has the smallest boxes.
    const designs = LOOKS.filter(({ size }) => size === 'square').map(look =>
      designWith(look, CARD_PARTS),
    );
    const faults = [100, null]
      .flatMap(score => sides.map(side => ({ ...side, score })))
      .flatMap((team, at) => {
        const stamp = team.score && someFacts().stamp;
        const facts = someFacts({
          home: team,
          away: team,
          stamp,
          venue: venues[at % venues.length],
        });
        return designs.flatMap(design => faultsOf(facts, design));
      });
    expect(faults.slice(0, 10)).toEqual([]);
  });
});

it('keeps writing readable wherever it is dragged', async () => {
  const anyStep = fc.double({ min: -0.9, max: 0.9, noNaN: true });
  fc.assert(
    fc.property(
      await anyFacts(),
      fc.constantFrom(...LOOKS),
      fc.constantFrom('score', 'venue', 'date', 'caption'),
      fc.record({ x: anyStep, y: anyStep }),
      (facts, look, part, by) => {
        const design = rearranged(
          restyled(withCaption(STANDARD_DESIGN, '最高の夜'), look),
          true,
          layout => withPlacement(layout, moved(placementOf(layout, part), by)),
        );
        const lines = linesOf(sceneOf(facts, design)).filter(
          line => line.part === part,
        );
        expect(
          lines.filter(line => isUnreadable(line) && !line.isOutlined),
        ).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});

it('shades a photo only around the height of the writing on it', () => {
  const shadeOf = design => sceneOf(someFacts(), design).photoOverlay.shade;
  expect(shadeOf(STANDARD_DESIGN)).toEqual([]);
  expect(shadeOf(restyled(STANDARD_DESIGN, { theme: 'club' }))).toEqual([]);

  const story = restyled(STANDARD_DESIGN, { theme: 'photo', size: 'story' });
  const frame = { y: 0, h: 1 };
  expect(
    [0.1, 0.45, 0.8, 1].map(y => whitePhotoAt({ y }, frame, shadeOf(story))),
  ).toEqual(['#ffffff', '#ffffff', '#737373', '#737373']);
});

it.each(LOOKS.filter(({ theme }) => theme !== 'sticker'))(
  'cuts no photo of a collage to a thin strip in $theme $size',
  look => {
    const [{ frame }] = sceneOf(
      someFacts(),
      restyled(STANDARD_DESIGN, look),
    ).parts;
    const limit = Math.max(2.1, frame.w / frame.h + 0.1);
    const thin = [3, 4, 5]
      .flatMap(count => collageCells(count, frame))
      .filter(({ w, h }) => Math.max(w / h, h / w) > limit);
    expect(thin).toEqual([]);
  },
);
