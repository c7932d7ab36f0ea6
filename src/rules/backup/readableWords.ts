const WORDS =
  /"(?:gameDate|date|title|memo|caption|label)":"((?:[^"\\]|\\.)*)/g;

/** The day and the fan's words that can still be made out in a damaged row's JSON. */
export function readableWords(text: string): string[] {
  const words = [...text.matchAll(WORDS)].map(([, value = '']) =>
    value.replace(/\\(["\\n])/g, (_escape, mark: string) =>
      mark === 'n' ? '\n' : mark,
    ),
  );
  return [...new Set(words)].filter(Boolean);
}
