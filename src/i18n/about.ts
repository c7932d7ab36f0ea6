import type { Translation } from './translation';

const lines = (...paragraphs: string[]) => paragraphs.join('\n');

// docs/privacy.md says the same as `leaves`, and content/SOURCES.md as `sources.data`.

export const en = {
  heading: 'About this app',
  disclaimer:
    'This is not an official league or club app. Check official club announcements for the latest information.',
  privacy: 'Privacy',
  privacyDetail: 'What leaves this device',
  credits: 'Credits',
  creditsDetail: 'Data, map and fonts',
  promise:
    'Your records and photos are kept on this device. There is no account, no advertising and no analytics.',
  leaves: {
    content: {
      title: 'Schedules and arenas',
      text: "The app downloads these from its own server. It sends only the time of the copy it already has. Like any website, the server sees your IP address, but it doesn't log or store it.",
    },
    links: {
      title: 'Card links',
      text: lines(
        'Only when you create a link, the card image, the two team names and the date (unless the card hides it) are uploaded. Anyone with the link can see them, including the photo on the card. Your memo, companions and location are never sent.',
        'Revoking a link in Settings deletes the card from the server. Copies and previews that others have already made cannot be recalled. Revoke links before you delete the app.',
        'Before you share a link again, and after you import a backup, the app asks the server whether the link is still public.',
      ),
    },
    photos: {
      title: 'Photos and location',
      text: "The dates and places of your photos, and your home location, are used only on this device. They aren't sent to the server.",
    },
    files: {
      title: 'Images and files that you share',
      text: 'A card image or an export file goes only where you send it. An export is not encrypted: it holds your records, photos with their locations, your home location and the keys that revoke your links.',
    },
    otherApps: {
      title: 'Map apps and official sites',
      text: "Opening an arena in a map app passes on only the arena's name and position. Opening its official site is an ordinary visit in your browser.",
    },
    backup: {
      title: "Your phone's own backup",
      text: 'On an iPhone, iCloud and computer backups include your records and photos, unless you turn that off in iOS. On Android they are left out of cloud backup, but can move in a direct phone-to-phone transfer.',
    },
    mapbox: {
      title: 'The map',
      text: lines(
        'Mapbox draws the map, and is started only when you open the Map tab. Its usage telemetry is turned off.',
        'Mapbox still receives your IP address, the areas that you look at, your device model and system version, and an ID for this installation that it uses for billing. It never receives your records, photos or current position.',
      ),
    },
    builtInMap: {
      title: 'The map',
      text: 'The map is built into the app, so opening it sends nothing.',
    },
  },
  sources: {
    data: {
      title: 'Arenas and games',
      text: lines(
        'Coordinates: adapted from the shelter and evacuation site data of the Geospatial Information Authority of Japan (国土地理院)',
        'Coordinates: © OpenStreetMap contributors (ODbL)',
        'Coordinates, seating and former names: Wikipedia (CC BY-SA)',
        'Address checks: Geolonia japanese-addresses (CC BY 4.0)',
        'Nearest stations and distances: 駅データ, Seo-4d696b75/station_database (CC BY-SA 4.0)',
        'Access, facilities, schedules and results are compiled from public venue, city, league, news and fan pages, and may be out of date.',
      ),
    },
    map: {
      title: 'Map',
      text: lines(
        'Outline of Japan: MapSVG (mapsvg.com), as adapted by Victor Cazanave for @svg-maps/japan (CC BY 4.0), recoloured and cropped',
        'Street map, where shown: © Mapbox, © OpenStreetMap',
      ),
    },
    fonts: {
      title: 'Fonts, icons and software',
      text: lines(
        'Zen Maru Gothic: © 2021 The Zen Maru Gothic Project Authors (SIL Open Font License 1.1)',
        'Barlow Condensed: © 2017 The Barlow Project Authors (SIL Open Font License 1.1)',
        'Yomogi: © 2020 The Yomogi Project Authors (SIL Open Font License 1.1)',
        'Icons: Lucide (ISC License)',
        'HEIC photos in the browser: heic-to and libheif (LGPL-3.0)',
      ),
    },
  },
};

export const ja: Translation<typeof en> = {
  heading: 'このアプリについて',
  disclaimer:
    '本アプリはリーグやクラブの公式アプリではありません。最新の情報は各クラブの公式発表をご確認ください。',
  privacy: 'プライバシー',
  privacyDetail: '端末の外に送られる情報',
  credits: 'クレジット',
  creditsDetail: 'データ・地図・フォント',
  promise:
    '記録と写真は、この端末に保存されます。アカウント登録も、広告も、アクセス解析もありません。',
  leaves: {
    content: {
      title: '日程とアリーナ情報',
      text: '本アプリのサーバーからダウンロードします。送信するのは、取得済みデータの更新時刻だけです。一般のウェブサイトと同じくIPアドレスはサーバーに伝わりますが、記録・保存はしません。',
    },
    links: {
      title: 'カードのリンク',
      text: lines(
        'リンクを作成したときに限り、カード画像、両チーム名、試合日（カードに表示している場合）をアップロードします。カードの写真も含め、リンクを知っている人は誰でも見られます。メモ、同行者、位置情報は送信しません。',
        '設定で公開を停止すると、カードはサーバーから削除されます。ほかの人が保存した画像やプレビューは削除できません。アプリを削除する前に、不要なリンクの公開を停止してください。',
        '作成済みのリンクを共有するときと、バックアップから復元したあとに、リンクが公開中かどうかをサーバーに確認します。',
      ),
    },
    photos: {
      title: '写真と位置情報',
      text: '写真の撮影日時・撮影場所と自宅の位置は、この端末の中だけで使います。サーバーには送信しません。',
    },
    files: {
      title: '自分で共有する画像やファイル',
      text: 'カード画像やバックアップファイルは、選んだ送り先にだけ渡ります。バックアップファイルは暗号化されておらず、記録、写真とその撮影場所、自宅の位置、リンクの公開停止に使うキーを含みます。',
    },
    otherApps: {
      title: '地図アプリと公式サイト',
      text: 'アリーナを地図アプリで開くときに渡すのは、アリーナの名前と位置だけです。公式サイトは、通常どおりブラウザで開きます。',
    },
    backup: {
      title: '端末のバックアップ',
      text: 'iPhoneでは、iOSの設定でオフにしない限り、記録と写真がiCloudやパソコンのバックアップに含まれます。Androidではクラウドのバックアップには含まれませんが、機種変更時の端末間の転送では引き継がれることがあります。',
    },
    mapbox: {
      title: '地図',
      text: lines(
        '地図の表示にはMapboxを使います。起動するのはマップタブを開いたときだけで、利用状況の送信（テレメトリー）はオフにしています。',
        'それでも、IPアドレス、表示した範囲、端末の機種とOSのバージョン、利用料の集計に使うインストールごとのIDはMapboxに送られます。記録、写真、現在地は送られません。',
      ),
    },
    builtInMap: {
      title: '地図',
      text: '地図はアプリに内蔵されているため、開いても何も送信しません。',
    },
  },
  sources: {
    data: {
      title: 'アリーナ・試合データ',
      text: lines(
        '座標　出典: 国土地理院（指定緊急避難場所・指定避難所データを加工して作成）',
        '座標: © OpenStreetMap contributors (ODbL)',
        '座標・座席数・旧称: Wikipedia (CC BY-SA)',
        '住所の照合: Geolonia japanese-addresses (CC BY 4.0)',
        '最寄り駅と距離: 駅データ, Seo-4d696b75/station_database (CC BY-SA 4.0)',
        'アクセス、設備、日程、結果は、施設・自治体・リーグ・報道・ファンの公開ページをもとにまとめたもので、最新でない場合があります。',
      ),
    },
    map: {
      title: '地図',
      text: lines(
        '日本地図: MapSVG (mapsvg.com)、Victor Cazanave による @svg-maps/japan (CC BY 4.0) の配色と範囲を変更して使用',
        '詳細地図（表示される場合）: © Mapbox, © OpenStreetMap',
      ),
    },
    fonts: {
      title: 'フォント・アイコン・ソフトウェア',
      text: lines(
        'Zen Maru Gothic: © 2021 The Zen Maru Gothic Project Authors (SIL Open Font License 1.1)',
        'Barlow Condensed: © 2017 The Barlow Project Authors (SIL Open Font License 1.1)',
        'Yomogi: © 2020 The Yomogi Project Authors (SIL Open Font License 1.1)',
        'アイコン: Lucide (ISC License)',
        'ブラウザでのHEIC写真の読み込み: heic-to、libheif (LGPL-3.0)',
      ),
    },
  },
};
