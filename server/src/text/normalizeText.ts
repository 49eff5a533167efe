/** Control characters count as whitespace. PostgreSQL cannot store U+0000. */
export function collapseWhitespace(text = ''): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Converts full-width characters to ASCII, and 臺 to its common variant 台. */
export function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replaceAll('臺', '台');
}
