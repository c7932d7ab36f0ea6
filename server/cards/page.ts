import { createHash } from 'node:crypto';

import { PREVIEW } from './images';
import type { SharedCard } from './shelf';

const APP_NAME = 'アリーナ観戦帳 / Arena Logbook';

const STYLE = `
body{margin:0;background:#f6f1e7;color:#26221c;text-align:center;line-height:1.6;overflow-wrap:anywhere;
font-family:"Hiragino Maru Gothic ProN","Zen Maru Gothic",ui-rounded,system-ui,sans-serif}
main,footer{box-sizing:border-box;max-width:480px;margin:auto;padding:24px 20px 0}
img{display:block;width:100%;height:auto;border-radius:6px;background:#fff;box-shadow:0 6px 24px #4a3a1a38}
h1{margin:24px 0 4px;font-size:min(1.25rem,5.4vw);line-height:1.4;text-wrap:balance}
h1 bdi{display:block}
p{margin:4px 0;text-wrap:balance}
small,footer,time{color:#5c5446}
small{font-size:.875rem;font-weight:400}
.notice{padding-top:20vh;padding-bottom:12vh}
footer{padding-bottom:32px;font-size:.75rem}
footer b{display:block;padding-top:20px;border-top:2px dashed #d5cab2;font-size:.875rem}
`;

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

/** Only the card's picture and the style above may load. */
export const pagePolicy = (publicUrl: string): string =>
  `default-src 'none'; img-src ${new URL(publicUrl).origin} 'self'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; form-action 'none'`;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => ENTITIES[character] ?? '');

const page = (title: string, head: string, main: string) => `<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow, noarchive">
<title>${title}</title>
${head}
<style>${STYLE}</style>
</head>
<body>
${main}
<footer>
<b>${APP_NAME}</b>
<p>リーグやクラブとは関係のない非公式アプリです。</p>
<p lang="en">An unofficial fan app, not affiliated with any league or club.</p>
</footer>
</body>
</html>
`;

const longDate = (date: string, locale: string) =>
  new Date(date).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

export function cardPage(card: SharedCard, pageUrl: string): string {
  const url = escapeHtml(pageUrl);
  const home = escapeHtml(card.homeTeam);
  const away = escapeHtml(card.awayTeam);
  const title = `${home} vs ${away}`;
  const description = `${card.date} 観戦カード / Game card`;
  const openGraph = {
    type: 'website',
    site_name: APP_NAME,
    url,
    title,
    description,
    image: `${url}/preview.jpg`,
    'image:type': 'image/jpeg',
    'image:width': PREVIEW.width,
    'image:height': PREVIEW.height,
    'image:alt': title,
  };
  const twitter = {
    card: 'summary_large_image',
    title,
    description,
    image: openGraph.image,
  };
  const tags = [
    ...Object.entries(openGraph).map(
      ([name, value]) => `<meta property="og:${name}" content="${value}">`,
    ),
    ...Object.entries(twitter).map(
      ([name, value]) => `<meta name="twitter:${name}" content="${value}">`,
    ),
  ];
  return page(
    title,
    tags.join('\n'),
    `<main>
<img src="${url}/card.jpg" width="${card.width}" height="${card.height}" alt="${title}, ${description}">
<h1><bdi>${home}</bdi> <small>vs</small> <bdi>${away}</bdi></h1>
<p><time datetime="${card.date}">${longDate(card.date, 'ja')} · <span lang="en">${longDate(card.date, 'en-GB')}</span></time></p>
</main>`,
  );
}

const notice = (japanese: string, english: string, advice: string) =>
  page(
    `${japanese} / ${english}`,
    '',
    `<main class="notice">
<h1>${japanese}</h1>
<p lang="en">${english}</p>
<p><small>${advice}</small></p>
</main>`,
  );

export const NOTICES = {
  removed: notice(
    'カードは削除されました',
    'card removed',
    'このリンクは無効になりました。<br><span lang="en">This link no longer works.</span>',
  ),
  unknown: notice(
    'カードが見つかりません',
    'card not found',
    'URLが最後まで入っているか確認してください。<br><span lang="en">Check that the whole link was copied.</span>',
  ),
  unavailable: notice(
    'カードを表示できません',
    'card unavailable',
    'しばらくしてからもう一度お試しください。<br><span lang="en">The server cannot reach its storage. Try again in a moment.</span>',
  ),
};
