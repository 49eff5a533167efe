import type { SampleStock } from '../instruments/sampleInstruments';
import type { PriceHistory } from '../prices/priceHistories';
import { generateResults } from './quarterlyResults';
import { generateRatios } from './ratios';
import type { ReportingPeriods } from './reportingPeriods';
import { generateStatements } from './statements';

/** Generates one company's revenue, statements and ratios, which agree with each other. */
export function generateCompanyRecords(
  stock: SampleStock,
  history: PriceHistory,
  periods: ReportingPeriods,
) {
  const { symbol } = stock;
  const { revenueByMonth, quarterlyResults } = generateResults(stock, history, periods);
  return {
    monthlyRevenue: [...revenueByMonth].map(([month, revenue]) => ({ symbol, month, revenue })),
    statements: generateStatements(stock, history, quarterlyResults),
    ratios: generateRatios(history, quarterlyResults),
  };
}
