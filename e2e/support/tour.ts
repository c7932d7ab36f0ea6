import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { en, ja } from '../../src/i18n/strings';
import { aDraft, backupZip } from '../../test/backups';
import { aPhoto, aRecord } from '../../test/builders';
import { jpegPhoto } from '../../test/photos';
import { loseDatabase } from './damage';
import { addPhotos, button, goOffline, goOnline, openTab } from './fan';
import { chooseBackup, confirmImport, seedLogbook } from './seed';
import { buy } from './subscription';

const LOGBOOK = {
  settings: {
    favouriteTeamId: 'chiba-jets',
    home: { label: '北海道', lat: 43.4, lon: 142.6 },
  },
  records: [
    aRecord({
      photos: [aPhoto(), aPhoto({ id: 'second' }), aPhoto({ id: 'third' })],
      companions: ['ゆうき', 'Grandma'],
      memo: '延長戦。A buzzer-beater.',
    }),
    aRecord({
      id: 'typed',
      gameDate: '2024-02-10',
      scheduleGameId: null,
      arenaId: 'local:町民体育館',
      homeTeamId: 'utsunomiya-brex',
      homeScore: 100,
      awayScore: 101,
    }),
  ],
  drafts: [aDraft('draft')],
};

const GAME_DAY_PHOTO = jpegPhoto({
  takenAt: '2024-11-03T18:30:00',
  location: { lat: 26.33278, lon: 127.78357 },
});

type Inspect = (stop: string) => Promise<void>;
type Steps = ReturnType<typeof stepsOn>;

export function stepsOn(page: Page, language: 'ja' | 'en', inspect: Inspect) {
  const words = { en, ja }[language];
  const byId = (id: string) => page.getByTestId(id);
  const text = (shown: string) => page.getByText(shown);
  const tap = (label: string) => button(page, label).last().click();
  const tab = (name: keyof typeof en.tabs) => openTab(page, words.tabs[name]);
  const back = () => tap(words.common.back);
  async function stop(name: string, shown: Locator) {
    await shown.last().waitFor();
    await expect(
      page.getByRole('progressbar', { name: words.common.loading }),
    ).toHaveCount(0);
    await inspect(name);
  }
  async function dismiss(label = words.common.cancel) {
    await button(byId('dialog'), label).click();
    await expect(byId('dialog')).toHaveCount(0);
  }
  return { page, words, byId, text, tap, tab, back, stop, dismiss };
}

async function firstLaunch({
  page,
  words,
  byId,
  text,
  tap,
  tab,
  back,
  stop,
}: Steps) {
  await goOffline(page);
  await page.goto('/records');
  await stop('no records', text(words.records.empty.title));
  await tab('Map');
  await stop('map offline', text(words.content.connectOnce));
  await goOnline(page);
  await tap(words.common.retry);
  await stop('empty map', byId('outline-map'));
  await tab('Schedule');
  await stop('upcoming games', byId('favourite-question'));
  await tap(words.schedule.favourite.choose);
  await stop('team picker', byId('team-option-chiba-jets'));
  await back();

  await tab('Settings');
  await byId('import').click();
  await stop('paywall', byId('subscribe'));
  await buy(page);
  await stop('import', text(words.backup.import.intro));
  await chooseBackup(page, backupZip(LOGBOOK));
  await stop('restore', byId('backup-contents'));
  await confirmImport(page);
  await chooseBackup(page, backupZip({ records: [aRecord({ id: 'twin' })] }));
  await stop('merge or replace', text(words.backup.replace.explanation));
  await back();
  await byId('export').click();
  await stop('export', byId('backup-contents'));
  await back();
  await byId('home-location').click();
  await stop('home picker', byId('home-option-北海道'));
  await byId('home-pin-open').click();
  await stop('home pin', byId('home-pin-name'));
  await back();
  await byId('home-option-北海道').click();
}

async function loggingGames({
  page,
  words,
  byId,
  text,
  tap,
  back,
  stop,
  dismiss,
}: Steps) {
  await seedLogbook(page, LOGBOOK);
  await tap(words.discovery.title);
  await stop('discovery', text(words.discovery.intro.title));
  const folder = test.info().outputPath('photos');
  await mkdir(folder, { recursive: true });
  await writeFile(`${folder}/game.jpg`, GAME_DAY_PHOTO);
  const chooser = page.waitForEvent('filechooser');
  await tap(words.discovery.start.folder);
  await (await chooser).setFiles(folder);
  await stop('discovery results', text(words.discovery.howToConfirm));
  await back();

  await tap(words.records.add);
  await tap(words.common.save);
  await stop('editor with errors', text(words.editor.errors.dateRequired));
  await tap(words.editor.calendar);
  await stop('date picker', byId('day-2027-01-06'));
  await tap(words.editor.calendar);
  await byId('field-arena').click();
  await stop('arena picker', text(words.pickers.visitedArenas));
  await back();
  await addPhotos(page, GAME_DAY_PHOTO);
  await stop('suggested game', byId('game-suggestion'));
  await tap(words.editor.pickFromSchedule);
  await stop('schedule picker', byId('game-row-t-sunday'));
  await back();
  await back();
  await stop('leaving the editor', byId('dialog'));
  await dismiss(words.editor.leave.discard);
  // The editor goes back once its draft is deleted, which would abort a `goto`.
  await expect(page).toHaveURL(/\/records$/);

  await page.goto('/records/new?game=t-upcoming');
  await byId('plan-to-go').click();
  await byId('records-filter-result').click();
  await stop('plans and a filter', byId('game-day'));
  await page.getByTestId(/^outing-/).click();
  await stop('plan', byId('plan-detail'));

  await page.goto(
    '/schedule?view=finished&team=utsunomiya-brex&competition=league',
  );
  await stop('play-off and called-off games', byId('game-row-t-playoff'));
  await page.goto('/schedule?view=finished&month=2024-11');
  await stop('finished games', byId('game-row-t-home'));
  await byId('filter-month').click();
  await stop('month filter', text(words.schedule.all.month));
  await back();
  await tap(words.schedule.showCalendar);
  await stop('calendar', byId('day-2024-11-03'));
  await tap(words.schedule.showList);
  await tap(words.schedule.select.start);
  await byId('game-row-t-home').click();
  await byId('game-row-t-no-arena').click();
  await stop('selecting games', byId('record-selected'));
  await byId('record-selected').click();
  await stop('missing arenas', byId('missing-arenas'));
  await byId('missing-arenas').getByRole('button').last().click();
  await stop('batch summary', byId('batch-summary'));
}

async function statsAndMap({
  page,
  words,
  byId,
  text,
  tap,
  tab,
  back,
  stop,
}: Steps) {
  await seedLogbook(page, LOGBOOK);
  await stop('records', byId('draft-row-draft'));
  await tap(words.stats.title);
  await stop('stats', byId('stats-travel'));
  await byId('stats-travel').click();
  await stop('games of a row', byId('stats-games'));
  await back();
  await byId('stats-recap').click();
  await stop('recap', byId('recap-card'));
  await back();
  await back();
  await tap(words.review.title);
  await stop('card review', byId('review-carousel'));
  await back();

  await tab('Map');
  await stop('map', byId('visited-akita-city-gymnasium'));
  await byId('map-counter').click();
  await stop('progress', byId('progress'));
  await byId('progress-collection-card').click();
  await stop('collection card', byId('collection-card'));
  await back();
  await byId('region-kyushu').click();
  await stop('arenas to visit', byId('arena-row-okinawa-arena'));
  await back();
  await back();
  await byId('visited-akita-city-gymnasium').click();
  await stop('arena', byId('arena-access'));
  await back();
  await tab('Arenas');
  await stop('arenas', text(words.arenas.regions.hokkaido));
}

async function cardsAndSettings({
  page,
  words,
  byId,
  text,
  tap,
  tab,
  back,
  stop,
  dismiss,
}: Steps) {
  await seedLogbook(page, LOGBOOK);
  await page.goto('/records/typed');
  await stop('record with a typed arena', byId('record-detail'));
  await page.goto('/records/record');
  await stop('record', byId('record-detail'));
  await tap(words.records.edit);
  await page.getByRole('radio').nth(1).click();
  await stop('editor', text(words.editor.photo.makeCover));
  await back();
  await tap(words.links.makeCard);
  await stop('card editor', byId('card-canvas'));
  for (const tool of [
    'themes',
    'sizes',
    'photo',
    'words',
    'arrange',
  ] as const) {
    await byId(`card-${tool}`).click();
    await stop(`card editor: ${tool}`, text(words.cards.done));
    await tap(words.cards.done);
  }
  await byId('card-post').click();
  await stop('post text', byId('post-text'));
  await back();
  await tap(words.links.create);
  await stop('publishing', byId('link-preview'));
  await button(byId('dialog'), words.links.create).click();
  await stop('link', byId('link-url'));
  await dismiss(words.links.close);
  await back();
  await back();

  await tab('Settings');
  await byId('test-store').click();
  await stop('settings', byId('shared-link'));
  await byId('simulate-lapse').click();
  await tap(words.subscription.seePlans);
  await stop('paywall with a card', byId('paywall-card'));
  await page.goto('/records/record/card');
  await stop('free card editor', byId('card-canvas'));
  await loseDatabase(page);
  await page.goto('/records');
  await stop('damage notice', byId('damage-notice'));
  await tap(words.backup.damage.see);
  await stop('damaged data', button(page, words.backup.damage.savePhotos));
  await page.goto('/settings/privacy');
  await stop('privacy', byId('privacy'));
  await page.goto('/settings/terms');
  await stop('terms', byId('terms'));
  await page.goto('/settings/credits');
  await stop('credits', byId('credits'));
}

/** Between them, these walk new profiles through every screen and sheet, and `stop` at each. */
export const TOURS = {
  'first launch': firstLaunch,
  'logging games': loggingGames,
  'stats and the map': statsAndMap,
  'cards and settings': cardsAndSettings,
};
