import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = string | Html | Html[] | false;

function markupOf(part: Part): string {
  if (typeof part === 'string') return escapeHtml(part);
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part ? part.markup : '';
}

/** Escapes every text that is put into it. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw: strings }, ...parts.map(markupOf)),
});
