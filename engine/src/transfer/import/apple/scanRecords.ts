import { FILE_LIMITS, FileRefusal } from '../../files/limits';
import { countLineEnds, normalizeLineEnds } from '../spelling/words';

// Most of an export is of no use here, so the wanted tags are searched for and the rest is never
// parsed, the malformed DTD of iOS 16 included. This rests on XML allowing no `<` inside a tag.

export type RecordReaders = Record<string, (tag: string, line: number) => void>;

/**
 * The result gives an empty text for a tag that lacks the attribute, and leaves entities as they
 * are. `search` picks the end of the tag that the attribute is usually nearer to.
 */
export function attributeReader(name: string, search: 'indexOf' | 'lastIndexOf' = 'lastIndexOf') {
  const opening = `${name}="`;
  return (tag: string): string => {
    const start = tag[search](opening) + opening.length;
    return start < opening.length ? '' : tag.slice(start, tag.indexOf('"', start));
  };
}

/** Hands each `Record` tag to the reader for its type. */
export async function scanRecords(texts: AsyncIterable<string>, readers: RecordReaders) {
  const wantedType = new RegExp(`TypeIdentifier(${Object.keys(readers).join('|')})["']`, 'g');
  let line = 1;

  function scan(rawText: string) {
    const text = normalizeLineEnds(rawText);
    let counted = 0;
    for (let match = wantedType.exec(text); match; match = wantedType.exec(text)) {
      const start = Math.max(0, text.lastIndexOf('<', match.index));
      const next = text.indexOf('<', match.index);
      wantedType.lastIndex = next < 0 ? text.length : next;
      line += countLineEnds(text, counted, start);
      counted = start;
      const tag = text.slice(start, wantedType.lastIndex);
      if (tag.startsWith('<Record')) readers[match[1] ?? '']?.(tag, line);
    }
    line += countLineEnds(text, counted, text.length);
  }

  let lastTag = '';
  for await (const chunk of texts) {
    const text = lastTag + chunk;
    const cut = Math.max(0, text.lastIndexOf('<'));
    scan(text.slice(0, cut));
    lastTag = text.slice(cut);
    if (lastTag.length > FILE_LIMITS.lineLength) throw new FileRefusal('lineTooLong', { line });
  }
  if (lastTag.trimEnd().endsWith('>')) scan(lastTag);
  return { lastLine: line, isComplete: lastTag.startsWith('</HealthData') };
}
