export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | null | false | readonly Content[];

function sourceOf(content: Content): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** Escapes every value that is not itself made by this tag, so that text stays text. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  source: String.raw({ raw: parts }, ...values.map(sourceOf)),
});
