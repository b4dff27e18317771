const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case, with accented and full-width characters in their base form. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}
