import * as column from './columns';
import type { Column } from './report';

// The columns that most of the exchanges' reports share.

export const securityCode = column.symbol(
  '證券代號',
  '股票代號',
  '公司代號',
  'ETF代號',
  '代號',
  'Code',
  'SecuritiesCompanyCode',
);

/** Open-data editions have a date in every row; the others have one in the title. */
export const reportDate: Column<string> = {
  ...column.date('Date', '日期', '資料日期', '出表日期'),
  fallback: 'title_date',
};

export const dailyKey = { symbol: securityCode, date: reportDate };
