// Both lists run from the lowest precedence to the highest.

const LOCAL_SOURCES = [
  // What other values only imply, such as the instrument behind the symbol of a bar.
  'inferred',
  // The figures of a day that had not ended.
  'snapshot',
  'symbol_directory',
  // The instrument list that comes with the server.
  'bundled',
  'sample',
  'csv_table',
  'news_feed',
] as const;

const EXCHANGE_SOURCES = [
  // An announcement, whose figures can still change.
  'notice',
  'profile',
  // The open-data edition of a report.
  'open_data',
  'report',
] as const;

const SOURCES = [...LOCAL_SOURCES, ...EXCHANGE_SOURCES];

export type Source = (typeof SOURCES)[number];

const EARLIEST_DATE_NUMBER = 1900_00_00;
const MAX_SOURCE_COUNT = 100;

/**
 * Returns the number that decides between two sources of one value: the higher one wins.
 * Among an exchange's publications, a later `reportDate` comes before the order of the sources.
 */
export function calculatePrecedence(source: Source, reportDate?: string): number {
  const rank = SOURCES.indexOf(source);
  if (reportDate === undefined || rank < LOCAL_SOURCES.length) return rank;
  return (Number(reportDate.replaceAll('-', '')) - EARLIEST_DATE_NUMBER) * MAX_SOURCE_COUNT + rank;
}
