/** From the lowest precedence to the highest. */
const SOURCES = [
  // An instrument that is known only by the symbol of its bars.
  'inferred',
  // The instrument list that comes with the server.
  'bundled',
  'sample',
  'csv_table',
  // An exchange's announcement, whose figures can still change.
  'notice',
  // The open-data edition of an exchange's report.
  'open_data',
  'report',
] as const;

export type Source = (typeof SOURCES)[number];

/**
 * Returns the number that decides between two sources of one value: the higher one wins.
 * A later `reportDate` outranks an earlier or absent one, and `source` breaks a tie.
 */
export function calculatePrecedence(source: Source, reportDate?: string): number {
  const dateNumber = Number(reportDate?.replaceAll('-', '') ?? 0);
  return dateNumber * 10 + SOURCES.indexOf(source);
}
