/** The words, numbers and percent signs of a text, in lower case and without accents. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    // German typed without umlauts.
    .replace(/([aou])e/g, '$1')
    .match(/[a-z\u0370-\u1fff\u3040-\ud7af]+|\d+|%/g) ?? [];

/** Equal for `Body fat`, `BODY_FAT` and `bodyFat`. */
export const keyOf = (text: string): string => wordsOf(text).join('');

/** Turns lists of spellings, separated by commas, into a look-up by their keys. */
export function dictionary<Meaning extends string>(spellings: Partial<Record<Meaning, string>>) {
  const lists = Object.entries(spellings) as [Meaning, string][];
  return new Map(
    lists.flatMap(([meaning, list]) =>
      list.split(',').map((word) => [keyOf(word), meaning] as const),
    ),
  );
}

/** Replaces CRLF and CR with LF, the only line end that `countLineEnds` counts. */
export const normalizeLineEnds = (text: string): string =>
  text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;

export function countLineEnds(text: string, from: number, to: number): number {
  const part = text.slice(from, to);
  let count = 0;
  for (let at = part.indexOf('\n'); at >= 0; at = part.indexOf('\n', at + 1)) count++;
  return count;
}
