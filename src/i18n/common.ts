import type { Translation } from './translation';

export const en = {
  common: {
    appName: 'Arena Logbook',
    back: 'Back',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',
    retry: 'Try again',
    loading: 'Loading',
    clearSearch: 'Clear the search',
    openSettings: 'Open settings',
    photoMissing: 'This photo is missing',
    writeFailed:
      "Couldn't save to this phone. Free up some storage and try again.",
  },
  tabs: {
    Records: 'Records',
    Map: 'Map',
    Schedule: 'Schedule',
    Arenas: 'Arenas',
    Settings: 'Settings',
  },
  dates: {
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    withWeekday: '{{date}} {{weekday}}',
    dayPattern: 'D MMM YYYY',
    monthPattern: 'MMM YYYY',
    shortMonthPattern: 'MMM',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
  },
  result: {
    win: 'Win',
    loss: 'Loss',
    draw: 'Draw',
    stamp: { win: 'WIN', loss: 'LOSE', draw: 'DRAW' },
  },
  game: {
    postponed: 'Postponed',
    cancelled: 'Cancelled',
    recorded: 'Recorded',
    noArena: 'Arena not listed',
    noResult: 'No result yet',
  },
  content: {
    connectOnce: 'Connect once to load data',
    manualWorks: 'You can already add records by hand.',
    failure: {
      offline: "The server can't be reached.",
      timeout: 'The server took too long to answer.',
      refused: 'The server reported an error.',
      malformed: "The server's answer couldn't be read.",
      storage: "The data couldn't be saved to this phone.",
    },
  },
  errorScreen: {
    screen: {
      title: 'Something went wrong',
      message: 'Your records are safe.',
    },
    store: {
      title: "Couldn't open your logbook",
      message:
        'Nothing has been changed. Check that the phone has free storage and that the app is not open twice, then try again.',
    },
    newerStore: {
      title: 'Update the app',
      message:
        'Your logbook was saved by a newer version. Nothing has been changed.',
    },
  },
  pickers: {
    searchArenas: 'Search or type an arena',
    searchTeams: 'Search teams',
    searchOrTypeTeam: 'Search or type a team',
    usualArenas: 'Where {{team}} usually play',
    visitedArenas: 'Arenas you have visited',
    allArenas: 'Arenas',
    typeAName: 'Type a name above to use it.',
    noTeams: 'No teams found.',
    useTyped: 'Use “{{name}}”',
    nameTooLong: 'A name can have up to {{limit}} characters',
    league: {
      favourite: 'Your team',
      premier: 'B.PREMIER',
      one: 'B.ONE',
      next: 'B.NEXT',
      national: 'National teams',
      other: 'Other teams',
    },
  },
};

export const ja: Translation<typeof en> = {
  common: {
    appName: 'アリーナ観戦帳',
    back: '戻る',
    cancel: 'キャンセル',
    save: '保存',
    delete: '削除',
    retry: 'もう一度試す',
    loading: '読み込み中',
    clearSearch: '検索をクリア',
    openSettings: '設定を開く',
    photoMissing: '写真が見つかりません',
    writeFailed:
      '端末に保存できませんでした。空き容量を増やして、もう一度お試しください。',
  },
  tabs: {
    Records: '記録',
    Map: 'マップ',
    Schedule: '日程',
    Arenas: 'アリーナ',
    Settings: '設定',
  },
  dates: {
    weekdays: '日 月 火 水 木 金 土',
    withWeekday: '{{date}}（{{weekday}}）',
    dayPattern: 'YYYY年M月D日',
    monthPattern: 'YYYY年M月',
    shortMonthPattern: 'M月',
    previousMonth: '前の月',
    nextMonth: '次の月',
    previousYear: '前の年',
    nextYear: '次の年',
  },
  result: {
    win: '勝ち',
    loss: '負け',
    draw: '引き分け',
    stamp: { win: 'WIN', loss: 'LOSE', draw: 'DRAW' },
  },
  game: {
    postponed: '延期',
    cancelled: '中止',
    recorded: '記録済み',
    noArena: '会場情報なし',
    noResult: '結果未掲載',
  },
  content: {
    connectOnce: 'データの取得に通信が必要です',
    manualWorks: '手入力の記録は、今すぐ追加できます。',
    failure: {
      offline: 'サーバーに接続できません。',
      timeout: 'サーバーから応答がありません。',
      refused: 'サーバーでエラーが発生しました。',
      malformed: 'サーバーの応答を読み取れませんでした。',
      storage: 'データを端末に保存できませんでした。',
    },
  },
  errorScreen: {
    screen: {
      title: '問題が発生しました',
      message: '記録は失われていません。',
    },
    store: {
      title: '観戦帳を開けませんでした',
      message:
        'データは変更されていません。端末の空き容量と、アプリを二重に開いていないかを確認して、もう一度お試しください。',
    },
    newerStore: {
      title: 'アプリを更新してください',
      message:
        'この観戦帳は新しいバージョンで保存されています。データは変更されていません。',
    },
  },
  pickers: {
    searchArenas: '会場を検索・入力',
    searchTeams: 'チームを検索',
    searchOrTypeTeam: 'チームを検索・入力',
    usualArenas: '{{team}}のホーム会場',
    visitedArenas: '行ったことのある会場',
    allArenas: 'アリーナ一覧',
    typeAName: '上の欄に名前を入力してください。',
    noTeams: 'チームが見つかりません。',
    useTyped: '「{{name}}」を使う',
    nameTooLong: '名前は{{limit}}文字までです',
    league: {
      favourite: '応援チーム',
      premier: 'B.PREMIER',
      one: 'B.ONE',
      next: 'B.NEXT',
      national: '代表チーム',
      other: 'その他のチーム',
    },
  },
};
