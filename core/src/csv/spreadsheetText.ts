// A spreadsheet runs a cell that starts with one of =+-@ as a formula. An apostrophe is escaped too,
// so that `unescapeText` restores every text.
const ESCAPED_START = /^[=+\-@']/;

/** Returns a cell that a spreadsheet shows as text: never a formula, and with its leading zeros. */
export function escapeText(text: string): string {
  if (/^0\d+$/.test(text)) return `="${text}"`;
  return ESCAPED_START.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe that `escapeText` adds. `cleanCell` removes the `="0050"` wrapper. */
export function unescapeText(cell: string): string {
  return cell.startsWith("'") && ESCAPED_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}
