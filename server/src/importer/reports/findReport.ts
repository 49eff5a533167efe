import type { TableHeader } from '../tableHeader';
import { ACTION_REPORTS } from './actionReports';
import { CALENDAR_REPORTS } from './calendarReports';
import { CHIP_FLOW_REPORTS } from './chipFlowReports';
import { COMPANY_REPORTS } from './companyReports';
import { CSV_TABLES } from './csvTables';
import { ETF_REPORTS } from './etfReports';
import { QUOTE_REPORTS } from './quoteReports';
import type { Report } from './report';
import { snapshotReport } from './snapshotReport';

export const REPORTS: Report[] = [
  ...QUOTE_REPORTS,
  snapshotReport,
  ...COMPANY_REPORTS,
  ...CHIP_FLOW_REPORTS,
  ...ACTION_REPORTS,
  ...CALENDAR_REPORTS,
  ...ETF_REPORTS,
  ...CSV_TABLES,
];

/** Returns the first report whose required columns `header` has. */
export function findReport(header: TableHeader): Report | undefined {
  return REPORTS.find((report) => header.listMissingHeaders(report).length === 0);
}

/** Returns the report that an unrecognized `header` most resembles, if it has most of its columns. */
export function findSimilarReport(header: TableHeader): Report | undefined {
  const calculateScore = (report: Report) =>
    header.countUsedColumns(report) - header.listMissingHeaders(report).length;
  return REPORTS.filter((report) => calculateScore(report) > 0).sort(
    (first, second) => calculateScore(second) - calculateScore(first),
  )[0];
}
