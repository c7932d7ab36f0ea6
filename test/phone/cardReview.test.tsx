import { aPhoto, aRecord } from '../builders';
import type { App } from './app';
import { launchWith } from './sharing';
import { subscribeOnPhone } from './subscription';

const DAYS = ['2025-10-05', '2024-11-03', '2024-11-02', '2024-02-10'];

const NOTES = {
  memo: 'Overtime!',
  companions: ['Yuki', 'Grandma'],
  photos: [...'abc'].map(id => aPhoto({ id })),
};

async function layOutPager(app: App) {
  for (const id of ['review-pager', 'carousel-content-container']) {
    app.fireEvent(await app.screen.findByTestId(id), 'layout', {
      nativeEvent: { layout: { width: 390, height: 450 } },
    });
  }
}

async function openReview() {
  await subscribeOnPhone();
  const app = await launchWith({
    records: DAYS.map((day, at) =>
      aRecord({
        id: day,
        gameDate: day,
        scheduleGameId: null,
        ...(at === 2 && NOTES),
      }),
    ),
  });
  await app.tap('Card review');
  await layOutPager(app);
  return app;
}

/** Gives the position once the cards have come to rest. */
async function swipe(app: App, translationX: number, velocityX: number) {
  const { onStart, onUpdate, onEnd } = app.screen
    .getByTestId('review-pager')
    .find(({ props }) => props.gesture).props.gesture.handlers;
  const pause = (ms: number) => new Promise(done => setTimeout(done, ms));
  onStart({ translationX: 0 });
  onUpdate({ translationX });
  await pause(50);
  onEnd({ translationX, velocityX }, true);
  await pause(400);
  await app.act(() => pause(50));
  return app.screen.getByTestId('review-position').props.children[0];
}

test('one swipe turns one card', async () => {
  const app = await openReview();
  expect({
    briskFlick: await swipe(app, -250, -2500),
    shortSwipe: await swipe(app, -50, -200),
    twitch: await swipe(app, -8, 0),
    pulledBack: await swipe(app, -90, 900),
    dragThenRest: await swipe(app, 280, -5),
  }).toEqual({
    briskFlick: 2,
    shortSwipe: 3,
    twitch: 3,
    pulledBack: 3,
    dragThenRest: 2,
  });
});

test('the grid leads to a card, which has its private notes under it and opens its record', async () => {
  const app = await openReview();
  await app.tap('Show all cards');
  await app.tapId('review-tile-2024-11-02');
  await layOutPager(app);
  await app.screen.findByText('3 / 4');

  const notes = app.screen.getByTestId('review-notes');
  expect(notes).toHaveTextContent(/With Yuki, Grandma.*Overtime!/);
  // The first photo is on the card.
  expect(app.within(notes).getAllByTestId('review-photo')).toHaveLength(2);
  const card = await app.screen.findByTestId('review-card-2024-11-02');
  expect(card).not.toHaveTextContent(/Yuki|Overtime/);

  await app.tapId('review-card-2024-11-02');
  expect(await app.screen.findByTestId('record-detail')).toHaveTextContent(
    /Overtime!/,
  );
});
