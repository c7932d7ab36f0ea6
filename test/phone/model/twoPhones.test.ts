import fc from 'fast-check';

import { slugOf } from '../../../server/cards/cardRepository';
import { STANDARD_DESIGN } from '../../../src/rules/cards/layouts';
import { formOf } from '../../../src/rules/records/recordForm';
import { aDraft, filePathsOf } from '../../backups';
import { aPhoto, aRecord } from '../../builders';
import { contentOf } from '../../content';
import { network } from '../../fakes/network';
import { phone } from '../../fakes/phone';
import { phonePart } from '../../fakes/state';
import {
  everythingIn,
  exportZip,
  importZip,
  launchStores,
  settle,
  shareCard,
} from '../stores';
import { simulateOnPhone, subscribeOnPhone } from '../subscription';
import {
  gameIds,
  inLogbook,
  marksIn,
  marksOfForm,
  marksUnder,
  onPhone,
  openForm,
  photoBytes,
} from './belongings';

const SEED = Number(process.env.MODEL_SEED ?? 8);
const STEPS = 600;

/** What an action brings to the phone, and what the fan knowingly gives up by it. */
type Effect = { gains?: string[]; removes?: string[] };

const isPublic = (handle: string) =>
  [...network.publicCards.keys()].some(url => url.endsWith(slugOf(handle)));

let otherPhone;

/** Exchanges the app's storage with the second phone's. The server stays the same. */
function swapPhones() {
  const parts = ['disk', 'sqlite', 'storage'].map(name =>
    phonePart(name, Object),
  );
  const putDown = parts.map(part => ({ ...part }));
  phone.deleteApp();
  parts.forEach((part, at) => Object.assign(part, otherPhone?.[at]));
  otherPhone = putDown;
}

afterEach(() => jest.useRealTimers());

test('two phones that exchange exports lose no photo, memo or link handle that the fan did not remove', async () => {
  const dice = fc.sample(fc.noBias(fc.nat()), {
    seed: SEED,
    numRuns: STEPS * 16,
  });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length)];
  const { teams, arenas, games: all } = await contentOf();
  const content = {
    teams,
    arenas,
    games: all.filter(({ id }) => id === 't-sunday'),
  };
  network.publish(content);
  let stores = await launchStores();
  let step = 0;
  const backups: { zip: Buffer; holds: string[] }[] = [];
  const logbook = () => stores.useLogbook.getState();

  /** Few games, so that both phones often log the same one. */
  function aGameForm() {
    const day = roll(6);
    const game = day
      ? { gameDate: `2024-10-0${day}`, scheduleGameId: null }
      : {};
    return formOf(aRecord({ ...game, favouriteSide: null }));
  }

  /** As the editor does: opens a form, adds a photo and some words, and removes others to make room. */
  async function edit(write): Promise<Effect> {
    const id = (roll(3) && oneOf(gameIds(stores))) || `r${step}`;
    const { form: opened, base } = openForm(stores, id) ?? {
      form: aGameForm(),
    };
    const photo = aPhoto({ id: `p${step}` });
    const paths = [photo.localUri, photo.thumbnailUri];
    await require('@/storage/photoFiles').markDisposable(paths);
    paths.forEach(path => phone.files.write(path, photoBytes(photo.id)));
    const words = `<m${step}>`.padEnd(oneOf([0, 0, 700]), '観');
    const keepsMemo = roll(5) > 0 && opened.memo.length < 1200;
    const form = {
      ...opened,
      memo: keepsMemo ? opened.memo + words : words,
      photos: [...opened.photos.slice(0, oneOf([0, 4, 4, 4])), photo],
    };
    await write(id, form, base).finally(() => stores.releasePhotos([photo]));
    const gains = marksOfForm(form);
    const shown = [opened, base ?? opened].flatMap(({ memo, photos }) => [
      ...marksIn(memo),
      ...photos.map(each => `<${each.id}>`),
    ]);
    return { gains, removes: shown.filter(mark => !gains.includes(mark)) };
  }

  async function perhapsUndone(removes: string[], remove): Promise<Effect> {
    const undo = await remove();
    const undone =
      roll(2) &&
      (await undo().then(
        () => true,
        () => false,
      ));
    return undone ? {} : { removes };
  }

  function deleteOneOf(table: string, remove) {
    const id = oneOf([...logbook()[table].keys()]);
    return perhapsUndone(marksUnder(stores, id), () => remove(id));
  }

  const meantPublic = new Set<string>();
  const actions: Record<string, () => Promise<Effect | void>> = {
    save: () =>
      edit((id, form) =>
        stores.saveRecord(id, { ...form, homeScore: 81, awayScore: 77 }),
      ),
    draft: () =>
      edit((id, form, base) => stores.saveDraft({ ...aDraft(id), form, base })),
    plan: () => edit((id, form) => stores.savePlan(id, form)),
    delete: () => deleteOneOf('records', id => stores.deleteRecords([id])),
    discard: () => deleteOneOf('drafts', stores.deleteDraft),
    async caption() {
      const id = oneOf([...logbook().records.keys()]);
      const removes = marksIn(logbook().cards.get(id)?.caption ?? '');
      const caption = `<m${step}>`.padEnd(oneOf([0, 30]), '!');
      await stores.saveDesign(id, { ...STANDARD_DESIGN, caption });
      return id && { gains: marksIn(caption), removes };
    },
    stamps: () => stores.cheerFor('chiba-jets'),
    async sync() {
      const homeScore = 82 + roll(10);
      const games = content.games.map(game => ({ ...game, homeScore }));
      network.publish({ ...content, games });
      await stores.downloadContent();
      await stores.updateFromContent();
    },
    purchase: subscribeOnPhone,
    lapse: () => simulateOnPhone('lapse'),
    async link() {
      const id = oneOf([...logbook().records.keys()]);
      const earlier = [...logbook().links.values()].filter(
        link => link.recordId === id,
      );
      const link = await shareCard(stores, id);
      earlier.forEach(old => meantPublic.delete(old.id));
      meantPublic.add(link.id);
      return { gains: [link.id] };
    },
    async revoke() {
      const links = [...logbook().links.values()].slice(0, roll(2));
      links.forEach(({ id }) => meantPublic.delete(id));
      await stores.revokeLinks(links);
    },
    async export() {
      backups.push({ zip: await exportZip(stores), holds: inLogbook(stores) });
    },
    async merge() {
      const { zip, holds } = oneOf(backups.slice(-6));
      await importZip(stores, zip);
      return { gains: holds };
    },
    async replace() {
      const { zip, holds } = oneOf(backups.slice(-6));
      const recorded = [
        ...logbook().records.keys(),
        ...logbook().cards.keys(),
      ].flatMap(id => marksUnder(stores, id));
      const { removes } = await perhapsUndone(recorded, () =>
        importZip(stores, zip, 'replace'),
      );
      return removes && { gains: holds, removes };
    },
  };

  const rewriteRow = (table: string, expression: string) => {
    phone.database.sqlite
      .prepare(`UPDATE ${table} SET body = ${expression} WHERE id = ?`)
      .run(oneOf([...logbook()[table].keys()]) ?? '');
    return [];
  };
  /** Each gives what it destroys itself. */
  const damages: Record<string, () => string[]> = {
    cutRow: () =>
      rewriteRow(
        oneOf(['records', 'drafts', 'links']),
        'substr(body, 1, length(body) - 1)',
      ),
    badDate: () => rewriteRow('records', "json_set(body, '$.createdAt', 'x')"),
    emptySettings() {
      phone.storage.values.set('settings', '');
      return [];
    },
    lostPhoto() {
      const path = oneOf(phone.files.documents()) ?? 'photos/none.jpg';
      const lost = marksOfForm({ memo: '', photos: [{ localUri: path }] });
      phone.files.remove(path);
      return lost;
    },
    emptyDatabase() {
      phone.database.replaceFile(Buffer.alloc(0));
      return [...held].filter(mark => !mark.startsWith('<p'));
    },
  };

  let held = new Set<string>();
  async function expectNothingLost(
    name: string,
    { gains = [], removes = [] }: Effect,
  ) {
    const due = [
      ...[...held].filter(mark => !removes.includes(mark)),
      ...gains,
    ];
    held = await onPhone(stores);
    const { links, revokedLinks } = logbook();
    expect({
      step,
      name,
      lost: due.filter(
        mark => !held.has(mark) && (mark.startsWith('<') || isPublic(mark)),
      ),
      listedAgain: [...links.keys()].filter(id => revokedLinks.has(id)),
    }).toEqual({ step, name, lost: [], listedAgain: [] });
  }

  const rows = () => {
    const { records, drafts, plans, cards } = logbook();
    return { records, drafts, plans, cards };
  };
  const mix = [
    ...Object.keys(actions),
    'save',
    'save',
    'merge',
    'export',
    'purchase',
    'purchase',
  ];
  const happened = new Set<string>();

  // A second for each step, so that no two edits tie.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'setTimeout', 'clearTimeout'],
  });
  for (; step < STEPS; step++) {
    jest.setSystemTime(Date.UTC(2027, 0, 6) + step * 1000);
    const name = oneOf(mix);
    const mishap = roll(60);
    network.setOnline(mishap >= 6 || mishap < 1);
    if (mishap === 0) {
      phone.files.killAtWrite(1 + roll(3) ** 5);
    } else if (mishap >= 52) {
      phone.files.failWrite(1 + roll(4) ** 3);
    } else if (mishap >= 40 && name === 'link') {
      network.willLoseReply('error');
    }
    const before = rows();
    const effect = await actions[name]().then(
      result => {
        happened.add(name);
        return result || {};
      },
      () => {
        expect({ step, name, ...rows() }).toEqual({ step, name, ...before });
        return {};
      },
    );
    await settle();
    phone.files.freeDisk();
    if (mishap <= 1) {
      const shown = rows();
      stores = await launchStores();
      expect(rows()).toEqual(shown);
      const { files, damage, ...tables } = everythingIn(stores);
      if (Object.keys(damage).length === 0) {
        const lists = Object.entries(tables).map(([table, byId]) => [
          table,
          Object.values(byId),
        ]);
        const inUse = filePathsOf(Object.fromEntries(lists));
        expect(
          Object.keys(files).filter(path => !inUse.includes(path)),
        ).toEqual([]);
      }
    }
    await expectNothingLost(name, effect);
    logbook().drafts.forEach(({ origin }) => happened.add(`${origin} draft`));

    if (step > STEPS / 3 && step % 40 === 0) {
      const damage = Object.keys(damages)[(step / 40) % 5];
      const removes = damages[damage]();
      stores = await launchStores();
      await expectNothingLost(damage, { removes });
    } else if (roll(25) === 0) {
      const putDown = held;
      const pickedUp = otherPhone?.held ?? new Set();
      swapPhones();
      otherPhone.held = putDown;
      held = pickedUp;
      stores = await launchStores();
      await expectNothingLost('swap', {});
    }
  }
  expect([...meantPublic].filter(handle => !isPublic(handle))).toEqual([]);
  expect([...happened].sort()).toEqual(
    [...Object.keys(actions), 'editor draft', 'merge draft'].sort(),
  );
}, 180_000);
