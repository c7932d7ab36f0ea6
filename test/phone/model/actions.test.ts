import { dequal } from 'dequal/lite';
import fc from 'fast-check';

import { slugOf } from '../../../server/cards/cardRepository';
import {
  LAYOUT_NAMES,
  namedLayout,
  STANDARD_DESIGN,
} from '../../../src/rules/cards/layouts';
import { aDraft, filePathsOf, jpegNamed } from '../../backups';
import { aPhoto, aRecord } from '../../builders';
import { contentOf } from '../../content';
import { network } from '../../fakes/network';
import { phone } from '../../fakes/phone';
import {
  exportZip,
  importZip,
  launchStores,
  settle,
  shareCard,
} from '../stores';
import { simulateOnPhone, subscribeOnPhone } from '../subscription';

// The model knows only what the fan was told: an action that failed changed nothing.

const STEPS = 2000;

type Saved = { memo: string; photoIds: string[]; editedAt: number };
type Styled = { layout: unknown; editedAt: number };

function keepNewer<Row extends { editedAt: number }>(
  own: Map<string, Row>,
  inFile: Map<string, Row>,
) {
  inFile.forEach((row, id) => {
    if (row.editedAt > (own.get(id)?.editedAt ?? -1)) {
      own.set(id, row);
    }
  });
}

const layoutsOf = (cards: Map<string, { layout: unknown }>) =>
  [...cards].map(([id, { layout }]) => JSON.stringify([id, layout])).sort();

afterEach(() => jest.useRealTimers());

test('thousands of mixed actions and failures lose no record, photo, card or link handle', async () => {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: 8, numRuns: STEPS * 12 });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length)];
  const content = await contentOf();
  network.publish(content);
  let stores = await launchStores();
  const model = new Map<string, Saved>();
  const cards = new Map<string, Styled>();
  let backup: { zip: Buffer; model: typeof model; cards: typeof cards };
  const revoked = new Set<string>();
  let step = 0;
  const logbook = () => stores.useLogbook.getState();
  const anId = () => `r${roll(12)}`;

  /** As the editor does: the files come first, and are released if the save fails. */
  async function withNewPhoto(write) {
    const photo = aPhoto({ id: `p${step}` });
    phone.files.write(photo.localUri, jpegNamed(photo.id));
    phone.files.write(photo.thumbnailUri, jpegNamed(photo.id));
    await write(photo).finally(() => stores.releasePhotos([photo]));
  }

  async function restore(mode: string) {
    await importZip(stores, backup.zip, mode);
    if (mode === 'replace') {
      model.clear();
      cards.clear();
    }
    keepNewer(model, backup.model);
    keepNewer(cards, backup.cards);
  }

  const actions = {
    save: () =>
      withNewPhoto(async photo => {
        const id = anId();
        const kept = logbook().records.get(id)?.photos.slice(0, roll(5)) ?? [];
        const photos = [...kept, photo];
        const memo = `step ${step}`;
        // A day for each id, so that a merge finds no game twice.
        const gameDate = `2024-10-${10 + Number(id.slice(1))}`;
        const scheduleGameId = id === 'r0' ? 't-sunday' : null;
        const fields = aRecord({ memo, photos, gameDate, scheduleGameId });
        await stores.saveRecord(id, fields);
        const photoIds = photos.map(each => each.id);
        const editedAt = Date.parse(logbook().records.get(id).updatedAt);
        model.set(id, { memo, photoIds, editedAt });
      }),
    draft: () =>
      withNewPhoto(photo => stores.saveDraft(aDraft(anId(), [photo]))),
    async editCard() {
      const id = anId();
      const layout = namedLayout(
        oneOf([...LAYOUT_NAMES]),
        oneOf([[], ['map']]),
      );
      await stores.saveDesign(id, { layout, crop: null });
      const shown = cards.get(id)?.layout ?? STANDARD_DESIGN.layout;
      if (model.has(id) && !dequal(layout, shown)) {
        cards.set(id, { layout, editedAt: Date.now() });
      }
    },
    async delete() {
      const id = anId();
      await stores.deleteRecords([id]);
      model.delete(id);
      cards.delete(id);
    },
    async sync() {
      const homeScore = 82 + roll(10);
      const games = content.games.map(game =>
        game.id === 't-sunday' ? { ...game, homeScore } : game,
      );
      network.publish({ ...content, games });
      await stores.downloadContent();
      await stores.updateFromContent();
    },
    purchase: subscribeOnPhone,
    lapse: () => simulateOnPhone('lapse'),
    link: () => shareCard(stores, anId()),
    async revoke() {
      const links = [...logbook().links.values()].slice(0, 2);
      if (await stores.revokeLinks(links)) {
        links.forEach(({ id }) => revoked.add(id));
      }
    },
    async export() {
      backup = {
        zip: await exportZip(stores),
        model: new Map(model),
        cards: new Map(cards),
      };
    },
    merge: () => restore('merge'),
    replace: () => restore('replace'),
  };
  const mix = [...Object.keys(actions), 'save', 'save', 'save', 'purchase'];
  const succeeded = new Set<string>();

  // A second for each step, so that no two edits tie.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  for (; step < STEPS; step++) {
    jest.setSystemTime(Date.UTC(2027, 0, 6) + step * 1000);
    const name = oneOf(mix);
    const mishap = roll(60);
    network.setOnline(mishap >= 6 || mishap < 1);
    if (mishap === 0) {
      phone.files.killAtWrite(1 + roll(3) ** 5);
    } else if (mishap >= 50) {
      phone.files.failWrite(1 + roll(4) ** 3);
    } else if (mishap >= 40 && ['link', 'revoke'].includes(name)) {
      network.willLoseReply('error');
    }
    await actions[name]().then(
      () => succeeded.add(name),
      () => {},
    );
    await settle();
    phone.files.freeDisk();
    if (mishap <= 1) {
      stores = await launchStores();
    }

    const records = [...logbook().records.values()];
    const drafts = [...logbook().drafts.values()];
    const photos = records.flatMap(record => record.photos);
    const handles = [...logbook().links.keys()].map(id => slugOf(id));
    expect({
      step,
      name,
      records: records
        .map(
          ({ id, memo, photos: held }) =>
            `${id} ${memo} ${held.map(photo => photo.id)}`,
        )
        .sort(),
      layouts: layoutsOf(logbook().cards),
      listedAgain: [...logbook().links.keys()].filter(id => revoked.has(id)),
      storedCount: phone.database.sqlite
        .prepare('SELECT count(*) FROM records')
        .pluck()
        .get(),
      files: phone.files.documents(),
      wrongPhotos: photos.filter(
        ({ id, localUri }) =>
          !phone.files.read(localUri)?.equals(jpegNamed(id)),
      ),
      unrevokable: [...network.publicCards.keys()].filter(
        url => !handles.some(slug => url.endsWith(slug)),
      ),
    }).toEqual({
      step,
      name,
      records: [...model]
        .map(([id, { memo, photoIds }]) => `${id} ${memo} ${photoIds}`)
        .sort(),
      layouts: layoutsOf(cards),
      listedAgain: [],
      storedCount: model.size,
      files: [...new Set(filePathsOf({ records, drafts }))].sort(),
      wrongPhotos: [],
      unrevokable: [],
    });
  }
  expect([...succeeded].sort()).toEqual(Object.keys(actions).sort());
}, 180_000);
