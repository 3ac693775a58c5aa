// Both parsers give null for blank text and NaN for text that is no number.

/** Takes a comma or a point, whatever the language. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

/** Takes thousands grouped by a point, a comma or a space. */
export function parseWholeNumber(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  return /^(\d+|\d{1,3}([.,\s])\d{3}(\2\d{3})*)$/.test(typed)
    ? Number(typed.replace(/\D/g, ''))
    : NaN;
}
