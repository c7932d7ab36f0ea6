import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';

import type { CardFacts } from './cardRepository';
import { PREVIEW } from './images';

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
footer a{display:inline-block;padding:13px 8px;color:inherit}
footer b{display:block;padding-top:20px;border-top:2px dashed #d5cab2;font-size:.875rem}
`;

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

/** Only the card's picture and the style above may load. */
export const pagePolicy = (publicUrl: string): string =>
  `default-src 'none'; img-src ${new URL(publicUrl).origin} 'self'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; form-action 'none'`;

/** `contact` is a page or an email address. A mail starts with the card's address. */
function reportLink(contact: string, cardUrl: string): string {
  const href = URL.canParse(contact)
    ? contact
    : `mailto:${contact}?body=${encodeURIComponent(cardUrl)}`;
  return `<a href="${escapeHtml(href)}">このカードを報告 / <span lang="en">Report this card</span><br>${escapeHtml(contact)}</a>`;
}

const page = (
  title: string,
  head: string,
  main: string,
  link = '',
) => `<!doctype html>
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
${link}
</footer>
</body>
</html>
`;

const longDate = (date: string, locale: string) =>
  new Date(date).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

const dateLine = (date: string) =>
  `<p><time datetime="${date}">${longDate(date, 'ja')} · <span lang="en">${longDate(date, 'en-GB')}</span></time></p>`;

export function cardPage(
  card: CardFacts,
  pageUrl: string,
  contact: string | null,
): string {
  const url = escapeHtml(pageUrl);
  const home = escapeHtml(card.homeTeam);
  const away = escapeHtml(card.awayTeam);
  const title = `${home} vs ${away}`;
  const description = `${card.date ?? ''} 観戦カード / Game card`.trim();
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
${card.date ? dateLine(card.date) : ''}
</main>`,
    contact ? reportLink(contact, pageUrl) : '',
  );
}

const NOTICES = {
  removed: [
    'カードは削除されました',
    'card removed',
    'このリンクは無効になりました。<br><span lang="en">This link no longer works.</span>',
  ],
  unknown: [
    'カードが見つかりません',
    'card not found',
    'URLが最後まで入っているか確認してください。<br><span lang="en">Check that the whole link was copied.</span>',
  ],
  unavailable: [
    'カードを表示できません',
    'card unavailable',
    'しばらくしてからもう一度お試しください。<br><span lang="en">The server cannot reach its storage. Try again in a moment.</span>',
  ],
};

export function noticePage(notice: keyof typeof NOTICES): string {
  const [japanese, english, advice] = NOTICES[notice];
  return page(
    `${japanese} / ${english}`,
    '',
    `<main class="notice">
<h1>${japanese}</h1>
<p lang="en">${english}</p>
<p><small>${advice}</small></p>
</main>`,
  );
}
