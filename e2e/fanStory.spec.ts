import type { Page } from '@playwright/test';

import { REAL_FOLDERS } from '../test/content';
import { jpegPhoto } from '../test/photos';
import { fingersOn, part, spotIn } from './support/cardEditor';
import {
  addPhotos,
  button,
  goOffline,
  goOnline,
  openTab,
  save,
} from './support/fan';
import { chooseBackup, confirmImport } from './support/seed';
import { buy } from './support/subscription';
import { expect, test } from './support/test';

// A Chiba fan. The real results and the fixtures both have Akita v Chiba on 2024-11-03.
const SEASONS = ['2023-24', '2024-25', REAL_FOLDERS ? '2025-26' : '2026-27'];

const photo = (red: number) =>
  jpegPhoto({
    width: 400,
    height: 300,
    colour: [red, 40, 90],
    takenAt: '2024-11-03T14:30:00',
  });

const back = (page: Page) => button(page, '戻る').last().click();

async function answer(page: Page, choice: string) {
  await button(page.getByTestId('dialog'), choice).click();
  await expect(button(page.getByTestId('dialog'), choice)).toHaveCount(0);
}

async function openAkitaGame(page: Page) {
  await openTab(page, '記録');
  await page.getByLabel('記録を検索').fill('初遠征');
  await expect(page.getByTestId(/^record-row-/)).toHaveCount(1);
  await page.getByTestId(/^record-row-/).click();
}

/** Where the score is on the open card, as a share of the card's height. */
async function scoreTop(page: Page) {
  const score = await part(page, 'score').boundingBox();
  const card = await page.getByTestId('card-canvas').boundingBox();
  return (score.y - card.y) / card.height;
}

test.use({ locale: 'ja-JP', content: REAL_FOLDERS ? 'real' : 'fixture' });

test('one fan, from a first launch offline to a new phone', async ({
  page,
  newProfile,
}) => {
  test.slow();
  const byId = (id: string) => page.getByTestId(id);
  let games = 1;

  await test.step('logs a game offline, by hand', async () => {
    await goOffline(page);
    await page.goto('/records');
    await button(page, '日程から追加').click();
    await expect(page.getByText('サーバーに接続できません')).toBeVisible();
    await openTab(page, '記録');
    await button(page, '手入力で追加').click();
    await addPhotos(page, photo(30));
    await expect(byId('field-date')).toHaveValue('2024-11-03');
    for (const [field, name] of [
      ['arena', 'CNAアリーナ★あきた'],
      ['home', '秋田ノーザンハピネッツ'],
      ['away', '千葉ジェッツ'],
    ]) {
      await byId(`field-${field}`).click();
      await page.getByRole('dialog').getByTestId('search').fill(name);
      await byId('use-typed-name').click();
    }
    await byId('field-companion').fill('ゆうき');
    await byId('field-memo').fill('初遠征！きりたんぽがおいしかった。');
    await save(page);
    await back(page);
  });

  await test.step('connects, and the typed names find their game', async () => {
    await openTab(page, 'マップ');
    await expect(byId('visited-list')).toContainText('マップ対象外');
    await goOnline(page);
    await button(byId('map'), 'もう一度試す').click();
    await expect(byId('marker-akita-city-gymnasium')).toBeVisible();
    await openTab(page, '日程');
    await button(page, 'チームを選ぶ').click();
    await byId('team-option-chiba-jets').click();
    await answer(page, 'スタンプを付ける');
    await openAkitaGame(page);
    await button(page, 'この試合にひも付ける').click();
    await expect(byId('detail-away')).toHaveText(/千葉ジェッツ\d+/);
    await expect(page.getByRole('img', { name: '負け' }).last()).toBeVisible();
    await back(page);
  });

  await test.step('back-fills three seasons', async () => {
    await openTab(page, '日程');
    await button(page, '選択').click();
    for (const season of SEASONS) {
      await byId('filter-season').click();
      await page.getByRole('radio', { name: season }).click();
      const all = button(page, /件すべて選択$/);
      const first = page.getByRole('checkbox', { disabled: false }).first();
      await ((await all.isVisible()) ? all : first).click();
    }
    let selected = parseInt(await byId('record-selected').innerText(), 10);
    await byId('record-selected').click();
    // A real cup game lists no arena, and is left out.
    const rest = button(page.getByRole('dialog'), /^\d+試合を記録$/);
    await rest.or(byId('batch-summary')).waitFor();
    if (await rest.isVisible()) {
      selected = parseInt(await rest.innerText(), 10);
      await rest.click();
    }
    expect(selected).toBeGreaterThan(REAL_FOLDERS ? 180 : 5);
    await expect(byId('batch-summary')).toContainText(
      `${selected}試合を記録しました`,
    );
    games += selected;
    await openTab(page, '記録');
    await button(page, '検索をクリア').click();
    await expect(byId('count-games')).toHaveText(`${games} 試合`);
  });

  const link = await test.step('posts a card', async () => {
    await openAkitaGame(page);
    await button(page, 'カードを作る').click();
    await page.getByRole('switch', { name: '日付' }).click();
    await button(page, 'リンクを作成').click();
    await answer(page, 'リンクを作成');
    const url = await byId('link-url').innerText();
    await answer(page, '閉じる');
    return url;
  });

  await test.step('subscribes, rearranges the card and adds photos', async () => {
    await button(page, 'パーツを自由に配置する').click();
    await buy(page);
    const fingers = await fingersOn(page);
    await fingers.drag(await spotIn(part(page, 'score')), 0, -250);
    await expect.poll(() => scoreTop(page)).toBeLessThan(0.3);
    await expect(button(byId('card-editor'), 'リンクを更新')).toBeVisible();
    await back(page);
    await button(page, '編集').click();
    await addPhotos(page, photo(120), photo(220));
    await expect(byId('form-photo')).toHaveCount(3);
    await save(page);
    await back(page);
    await button(page, '観戦データ').click();
    await button(page, '自宅を設定').click();
    await page.getByRole('dialog').getByTestId('search').fill('ちば');
    await byId('home-option-千葉県').click();
    await expect(byId('stats-distance')).toContainText(`${games}往復`);
    await back(page);
  });

  await test.step('lapses, and keeps everything', async () => {
    await openTab(page, '設定');
    await byId('test-store').click();
    await byId('simulate-lapse').click();
    await expect(byId('subscription-status')).toContainText('終了しました');
    await openAkitaGame(page);
    await expect(byId('record-photos').locator('img')).toHaveCount(3);
    await button(page, 'カードを作る').click();
    await expect(button(page, 'パーツを自由に配置する')).toBeVisible();
    expect(await scoreTop(page)).toBeLessThan(0.3);
    await back(page);
    await back(page);
  });

  const backup = await test.step('resubscribes to export', async () => {
    await openTab(page, '設定');
    await byId('export').click();
    await buy(page);
    await expect(byId('backup-contents')).toContainText(`記録 ${games}件`);
    const download = page.waitForEvent('download');
    await button(page, 'ファイルに保存').click();
    await button(page, '完了').click();
    return (await download).path();
  });

  const phone = await newProfile();
  await test.step('restores on a new phone', async () => {
    await phone.goto('/records');
    await openTab(phone, '設定');
    await phone.getByTestId('import').click();
    await buy(phone);
    await button(phone, 'ファイルを選ぶ').waitFor();
    await chooseBackup(phone, backup);
    await confirmImport(phone);
    expect(await phone.getByTestId('badge-earned').count()).toBe(0);
    await expect(phone.getByTestId('favourite-team')).toContainText('ジェッツ');
    await expect(phone.getByTestId('home-location')).toContainText('千葉県');
    await openTab(phone, '記録');
    await expect(phone.getByTestId('count-games')).toHaveText(`${games} 試合`);
    await openAkitaGame(phone);
    await expect(phone.getByText('ゆうきと観戦')).toBeVisible();
    await expect(phone.getByTestId('record-photos').locator('img')).toHaveCount(
      3,
    );
    await button(phone, 'カードを作る').click();
    expect(await scoreTop(phone)).toBeLessThan(0.3);
    await back(phone);
    await back(phone);
  });

  await test.step("revokes the old phone's link", async () => {
    expect((await phone.request.get(link)).status()).toBe(200);
    await openTab(phone, '設定');
    await button(phone, /^公開停止: 秋田/).click();
    await answer(phone, '公開停止');
    await expect(phone.getByTestId('shared-link')).toHaveCount(0);
    await page.goto(link);
    await expect(page.getByText('card removed')).toBeVisible();
  });
});
