import fc from 'fast-check';

import { slugOf } from '../../../server/cards/shelf';
import { aDraft, filePathsOf, jpegNamed } from '../../backups';
import { aPhoto, aRecord } from '../../builders';
import { contentOf } from '../../content';
import { network } from '../../fakes/network';
import { phone } from '../../fakes/phone';
import { exportZip, importZip, launchStores, settle } from '../stores';
import { simulateOnPhone, subscribeOnPhone } from '../subscription';

// The model knows only what the fan was told: an action that failed changed nothing.

const STEPS = 2000;

type Saved = { memo: string; photoIds: string[]; editedAt: number };

afterEach(() => jest.useRealTimers());

test('thousands of mixed actions and failures lose no record, photo or link handle', async () => {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: 8, numRuns: STEPS * 12 });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length)];
  const content = await contentOf();
  network.publish(content);
  let stores = await launchStores();
  let model = new Map<string, Saved>();
  let backup: { zip: Buffer; model: typeof model };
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
    model = mode === 'merge' ? model : new Map();
    backup.model.forEach((saved, id) => {
      if (saved.editedAt > (model.get(id)?.editedAt ?? -1)) {
        model.set(id, saved);
      }
    });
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
    async delete() {
      const id = anId();
      await stores.deleteRecords([id]);
      model.delete(id);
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
    link: () =>
      stores.createLink(
        { recordId: anId(), homeTeam: 'A', awayTeam: 'B', date: '2024-11-03' },
        {
          uri: phone.files.writeTemporary('card.jpg', jpegNamed('card')),
          name: 'card.jpg',
          type: 'image/jpeg',
        },
      ),
    revoke: () => stores.revokeLinks([...logbook().links.values()].slice(0, 2)),
    async export() {
      backup = { zip: await exportZip(stores), model: new Map(model) };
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
      storedCount: model.size,
      files: [...new Set(filePathsOf({ records, drafts }))].sort(),
      wrongPhotos: [],
      unrevokable: [],
    });
  }
  expect([...succeeded].sort()).toEqual(Object.keys(actions).sort());
}, 180_000);
