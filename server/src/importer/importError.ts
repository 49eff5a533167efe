/** A defect of an input file. The file is rejected whole, and the other files still load. */
export class ImportError extends Error {
  constructor(
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
  }
}

const MAX_EXCERPT_LENGTH = 80;

/** Quotes text from a file for a one-line message. */
export function quoteExcerpt(text: string): string {
  const isLong = text.length > MAX_EXCERPT_LENGTH;
  return JSON.stringify(isLong ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text);
}
