import type { Translation } from './translation';

export const en = {
  title: 'Find games in photos',
  invitation: 'Look in my photos',
  intro: {
    title: 'Your past games may be in your photos',
    message:
      'Looks for photos taken on a game day within 2 km of the arena. No photo or location leaves this device.',
  },
  start: { library: 'Search my photos', folder: 'Choose a folder of photos' },
  again: { library: 'Search again', folder: 'Choose a folder' },
  denied: {
    title: 'No access to your photos',
    message:
      'Allow access to photos in the system settings to search them. You can add a photo to a record without it.',
  },
  locationWithheld: {
    title: 'Photo locations are hidden',
    message:
      "The system is not sharing where your photos were taken, so they can't be matched to arenas. Turn the photo permission off and on again in the system settings.",
  },
  limited: {
    message: 'Only the photos that you selected for this app were searched.',
    choose: 'Select more photos',
  },
  searching: 'Searching game days…',
  stopped: 'Search stopped',
  failed:
    "Your photos couldn't be read. Check the permission and search again.",
  found_one: '{{count}} game found',
  found_other: '{{count}} games found',
  none: 'No games found',
  cannotMatch: "Your photos can't be matched",
  howToConfirm:
    'Each game that you confirm waits in Records as a draft until you save it.',
  howItMatches:
    'A photo matches when it was taken within 2 km of an arena on the day of a game there. You can also add games from the schedule.',
  unlocated_one:
    '{{count}} photo from a game day has no location. The camera did not record it, or the system hides it.',
  unlocated_other:
    '{{count}} photos from game days have no location. The camera did not record it, or the system hides it.',
  year: '{{year}}',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  unknownGame: 'Choose the game in the draft',
  offer: {
    new: 'I was there',
    draft: 'Open draft',
    attach: 'Add to record',
    recorded: 'Recorded',
  },
  arenaFromPhoto:
    'The schedule lists no arena; this is where the photo was taken.',
  saveAll_one: 'Save {{count}} confirmed game',
  saveAll_other: 'Save {{count}} confirmed games',
  savedAll_one: '{{count}} game saved to your logbook.',
  savedAll_other: '{{count}} games saved to your logbook.',
  drafted: 'Draft added to Records',
  attached: 'Photo added to the record',
  unreadable:
    "Couldn't copy this photo. If it is kept in the cloud, check your connection.",
};

export const ja: Translation<typeof en> = {
  title: '写真から試合を探す',
  invitation: '写真から探す',
  intro: {
    title: '写真から過去の観戦を探せます',
    message:
      '試合の日にアリーナから2km以内で撮った写真を探します。\n写真や位置情報は端末の外に送りません。',
  },
  start: { library: '写真を検索する', folder: '写真のフォルダを選ぶ' },
  again: { library: '再検索', folder: 'フォルダを選ぶ' },
  denied: {
    title: '写真にアクセスできません',
    message:
      '検索するには、端末の設定で写真へのアクセスを許可してください。記録への写真の追加は、許可しなくても行えます。',
  },
  locationWithheld: {
    title: '写真の位置情報を読み取れません',
    message:
      '撮影場所へのアクセスが許可されていないため、アリーナと照合できません。端末の設定で写真の権限を一度オフにして、許可し直してください。',
  },
  limited: {
    message: 'このアプリに許可した写真だけを検索しました。',
    choose: '写真を追加で選ぶ',
  },
  searching: '試合日の写真を検索中…',
  stopped: '検索を中止しました',
  failed: '写真を読み込めませんでした。権限を確認して、再検索してください。',
  found_one: '{{count}}試合見つかりました',
  found_other: '{{count}}試合見つかりました',
  none: '試合は見つかりませんでした',
  cannotMatch: 'アリーナと照合できませんでした',
  howToConfirm: '「観戦した」を押すと、記録タブに下書きができます。',
  howItMatches:
    '試合の日にアリーナから2km以内で撮った写真が対象です。試合は日程からも記録できます。',
  unlocated_one:
    '試合日の写真{{count}}枚に位置情報がありません。撮影時に記録されていないか、端末が非表示にしています。',
  unlocated_other:
    '試合日の写真{{count}}枚に位置情報がありません。撮影時に記録されていないか、端末が非表示にしています。',
  year: '{{year}}年',
  photos_one: '{{count}}枚',
  photos_other: '{{count}}枚',
  unknownGame: '試合は下書きで選べます',
  offer: {
    new: '観戦した',
    draft: '下書きを開く',
    attach: '記録に写真を追加',
    recorded: '記録済み',
  },
  arenaFromPhoto: 'アリーナは撮影場所からの推定です',
  saveAll_one: '確認した{{count}}試合を保存',
  saveAll_other: '確認した{{count}}試合を保存',
  savedAll_one: '{{count}}試合を記録しました',
  savedAll_other: '{{count}}試合を記録しました',
  drafted: '下書きを作成しました',
  attached: '記録に写真を追加しました',
  unreadable:
    '写真を取り込めませんでした。クラウド上の写真の場合は、通信状況を確認してください。',
};
