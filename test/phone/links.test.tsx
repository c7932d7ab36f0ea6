import { aPhoto, aRecord } from '../builders';
import { network } from '../fakes/network';
import { phone } from '../fakes/phone';
import { jpegPhoto } from '../photos';
import { launchApp, type App } from './app';
import {
  answer,
  confirmLink,
  lastCaptured,
  launchWith,
  linkShown,
  publicUrls,
} from './sharing';

const FAILED = "Couldn't create link, try again";

async function openRecord(record = aRecord()) {
  const app = await launchWith({ records: [record] });
  await app.tapId('record-row-record');
  return app;
}

async function createLink(app: App) {
  await app.tap('Share link');
  await confirmLink(app);
  const url = await linkShown(app);
  await answer(app, 'Close');
  return url;
}

async function openSettings(app: App) {
  await app.tap('Back');
  await app.tap(/Settings/, 'tab');
}

const changeLink = (app: App, change) =>
  app.act(() =>
    require('@/stores/logbook').changeLogbook(({ links }) => ({
      put: { links: [...links.values()].map(link => ({ ...link, ...change })) },
    })),
  );

const allRevoked = (app: App) =>
  app.waitFor(() => {
    expect(publicUrls()).toEqual([]);
    expect(app.logbook().links.size).toBe(0);
  });

test('check 8: a confirmed link uploads the drawn card, the teams and the date, and nothing else', async () => {
  const photo = aPhoto({ lat: 39.7, lon: 140.1 });
  phone.files.write(photo.localUri, jpegPhoto());
  const app = await openRecord(
    aRecord({ memo: 'secret memo', companions: ['Yui'], photos: [photo] }),
  );
  await app.tap('Make card');
  const displayPhoto = async () => {
    const hidden = { includeHiddenElements: true };
    const stage = await app.screen.findByTestId('card-stage', hidden);
    const captured = phone.captures.taken.length;
    await app.act(() => new Promise(resolve => setTimeout(resolve, 100)));
    expect(phone.captures.taken).toHaveLength(captured);
    expect(stage).not.toHaveTextContent(/secret memo|Yui/);
    app.fireEvent(
      stage.find(node => node.props.onDisplay),
      'display',
    );
  };

  await app.tap('Create link');
  await displayPhoto();
  await confirmLink(app, 'Cancel');
  expect(network.requests.map(({ url }) => url)).toEqual(['/content']);
  await app.waitFor(() => expect(phone.files.temporary()).toEqual([]));

  await app.tap('Create link');
  await displayPhoto();
  await confirmLink(app);
  const url = await linkShown(app);
  await answer(app, 'Copy link');
  await app.waitFor(() => expect(phone.clipboard).toBe(url));

  const { image, ...texts } = Object.fromEntries(network.publicCards.get(url));
  expect(texts).toEqual({
    homeTeam: 'Akita Northern Happinets',
    awayTeam: 'Chiba Jets',
    date: '2024-11-03',
  });
  const captured = phone.captures.taken.at(-1);
  expect(captured).toMatchObject({ width: 1080, height: 1350 });
  expect(Buffer.from(await image.arrayBuffer()).equals(captured.bytes)).toBe(
    true,
  );
  const { headers, params, withCredentials } = network.requests.at(-1);
  expect(Object.keys(headers).sort()).toEqual([
    'Accept',
    'Content-Type',
    'x-share-id',
  ]);
  expect([params, withCredentials]).toEqual([undefined, false]);
  expect(url).not.toContain(headers['x-share-id']);

  await app.tap('Share link');
  await linkShown(app);
  await app.tap('Share link');
  await app.waitFor(() => expect(phone.share.sent).toEqual([{ url }]));
  expect(publicUrls()).toEqual([url]);
});

test('check 9: Settings revokes a link, and lists it as public until the server confirms', async () => {
  let app = await openRecord();
  const url = await createLink(app);
  await openSettings(app);

  network.setOnline(false);
  await app.tap(/^Revoke: Akita/);
  await app.screen.findByText(/Chat apps may keep a preview/);
  await answer(app, 'Revoke');
  await app.screen.findByText(/^Still public/);

  // A Wi-Fi sign-in page.
  network.setOnline(true);
  network.alwaysReply({ status: 200, data: '<html>' });
  await app.tap(/^Try again/);
  await app.screen.findByText(/^Still public/);
  expect(publicUrls()).toEqual([url]);

  network.alwaysReply(null);
  app = await launchApp();
  await allRevoked(app);
  await app.tap(/Settings/, 'tab');
  await app.screen.findByText(/^No cards are public/);
});

test('a failed, unanswered or interrupted upload leaves nothing public', async () => {
  let app = await openRecord();
  const upload = async () => {
    await app.tap('Share link');
    await confirmLink(app);
  };

  network.willReply({ status: 503 });
  await upload();
  await app.screen.findByText(FAILED);
  await allRevoked(app);

  // The card is stored; then the connection drops, for the revocation too.
  network.willLoseReply('error');
  const { requests } = network;
  const sent = requests.length;
  await app.tap('Share link');
  network.willReply(undefined);
  network.willReply({ status: 502 });
  await confirmLink(app);
  await app.waitFor(() => expect(requests).toHaveLength(sent + 2));
  expect(publicUrls()).toHaveLength(1);
  await app.comeBack();
  await allRevoked(app);

  phone.database.failNext();
  const before = requests.length;
  await upload();
  await app.waitFor(() => expect(phone.files.temporary()).toEqual([]));
  expect(requests).toHaveLength(before);

  network.willLoseReply('silence');
  await upload();
  await app.waitFor(() => expect(publicUrls()).toHaveLength(1));
  await app.comeBack();
  expect(publicUrls()).toHaveLength(1);
  const unanswered = requests.at(-1);
  app = await launchApp();
  await allRevoked(app);
  expect(app.logbook().records.size).toBe(1);
  unanswered.signal.onabort();
});

test('an edit that shows on the card offers to update the link, which revokes the old one last', async () => {
  const app = await openRecord();
  const first = await createLink(app);
  const amend = change =>
    app.act(() =>
      require('@/stores/records').amendRecord('record', record => ({
        ...record,
        ...change,
      })),
    );
  await amend({ memo: 'not on the card' });
  expect(app.screen.queryByText('Update link')).toBeNull();
  await amend({ homeScore: 99, scoreTyped: true });

  await app.tap('Update link');
  await app.screen.findByTestId('link-preview');
  network.willReply({ status: 500 });
  await confirmLink(app, 'Update link');
  await app.screen.findByText(FAILED);
  await app.tap('Update link');
  await confirmLink(app, 'Use the current link');
  expect([await linkShown(app)]).toEqual(publicUrls());
  await answer(app, 'Close');

  await app.tap('Update link');
  await confirmLink(app, 'Update link');
  const second = await linkShown(app);
  expect(second).not.toBe(first);
  expect(lastCaptured().homeScore).toBe(99);
  await app.waitFor(() => expect(publicUrls()).toEqual([second]));
});

test('deleting a record offers to revoke its link, and a link that is kept can be revoked on a full phone', async () => {
  const app = await launchWith({
    records: [aRecord(), aRecord({ id: 'other' })],
  });
  const urls = [];
  for (const [id, choice] of [
    ['record', 'Delete and keep link'],
    ['other', 'Delete and revoke link'],
  ]) {
    await app.tapId(`record-row-${id}`);
    urls.push(await createLink(app));
    await app.tap('Delete');
    await answer(app, choice);
    await app.waitFor(() =>
      expect(app.screen.queryByTestId('record-detail')).toBeNull(),
    );
  }
  await app.waitFor(() => expect(publicUrls()).toEqual([urls[0]]));

  phone.files.fillDisk();
  await app.tap(/Settings/, 'tab');
  await app.tap(/^Revoke: /);
  await answer(app, 'Revoke');
  await app.waitFor(() => expect(publicUrls()).toEqual([]));
});

test('a record that is deleted offline can be brought back, while its link is said to be public', async () => {
  const app = await openRecord();
  await createLink(app);
  network.setOnline(false);
  await app.tap('Delete');
  await answer(app, 'Delete and revoke link');
  await app.screen.findByText(/the card is still public/);
  await app.tap('Undo');
  await app.screen.findByTestId('record-row-record');
});

test('an upload that failed offline is not listed, and is settled when the network returns', async () => {
  const app = await openRecord();
  network.setOnline(false);
  await app.tap('Share link');
  await confirmLink(app);
  await app.screen.findByText(FAILED);
  await openSettings(app);
  await app.screen.findByText(/^No cards are public/);
  expect(app.logbook().links.size).toBe(1);

  network.setOnline(true);
  await app.comeBack();
  await allRevoked(app);
});

test('an update that cannot remove the old card says so, and removes it without being asked again', async () => {
  const app = await openRecord();
  await createLink(app);
  await changeLink(app, { snapshot: 'as it was before an edit' });
  await app.tap('Update link');
  await app.screen.findByTestId('link-preview');
  network.willReply(undefined);
  network.willReply({ status: 503 });
  await confirmLink(app, 'Update link');
  await app.screen.findByText(/^The old card couldn't be removed/);
  const second = await linkShown(app);
  await app.waitFor(() => expect(publicUrls()).toEqual([second]));
});

test('a link that the server has removed is not handed out, from the record or from Settings', async () => {
  const app = await openRecord();
  network.removeCard(await createLink(app));
  await app.tap('Share link');
  await app.screen.findByText(/^The earlier link no longer works/);
  expect(app.screen.queryByText('Use the current link')).toBeNull();
  await confirmLink(app);
  const second = await linkShown(app);
  expect(publicUrls()).toEqual([second]);
  await answer(app, 'Close');

  network.removeCard(second);
  await openSettings(app);
  await app.tap(/^Akita/);
  await app.screen.findByText(/^This link no longer works/);
  expect(app.screen.queryByTestId('link-url')).toBeNull();
  await allRevoked(app);
});

test('a link that was made in the other language offers Update', async () => {
  const app = await openRecord();
  await createLink(app);
  await changeLink(app, { language: undefined });
  expect(app.screen.queryByText('Update link')).toBeNull();
  await changeLink(app, { homeTeam: '秋田ノーザンハピネッツ' });
  await app.screen.findByText('Update link');

  await changeLink(app, {
    homeTeam: 'Akita Northern Happinets',
    language: 'ja',
  });
  await app.screen.findByText('Update link');
  await openSettings(app);
  await app.tap(/^Akita/);
  await app.screen.findByText(/^This card was made in Japanese/);
  await answer(app, 'Update link');
  await app.screen.findByTestId('card-editor');
});

test('a handle is kept while the server runs on another store, until the fan forgets it', async () => {
  const app = await openRecord();
  await createLink(app);
  await openSettings(app);
  network.swapStore();
  await app.tap(/^Revoke: /);
  await answer(app, 'Revoke');
  await app.screen.findByText(/will revoke it if it comes back/);
  expect(app.screen.queryByText(/still public/i)).toBeNull();

  await app.tap('Forget this link');
  await answer(app, 'Forget this link');
  await app.screen.findByText(/^No cards are public/);
});
