import type { CardPart } from '@/type/card';

import type { CardFacts } from './facts';

/** Words typed with or without # or ＃, as hashtags, each once. */
const hashtagsOf = (typed: string): string =>
  [...new Set(typed.split(/[\s,、#＃]+/).filter(Boolean))]
    .map(word => `#${word}`)
    .join(' ');

/** Text to paste beside a card. It tells no score or arena that the card hides. */
export function postText(
  { home, away, venue }: CardFacts,
  shown: CardPart[],
  hashtags: string,
): string {
  const hasScore =
    shown.includes('score') && home.score !== null && away.score !== null;
  return [
    `${home.full} ${hasScore ? `${home.score}-${away.score}` : 'vs'} ${away.full}`,
    shown.includes('venue') && `@ ${venue}`,
    hashtagsOf(hashtags),
  ]
    .filter(Boolean)
    .join('\n');
}
