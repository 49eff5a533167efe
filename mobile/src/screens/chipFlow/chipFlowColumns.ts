import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import Big from 'big.js';
import type { TableColumn } from '../../components/FigureTable';
import { formatSignedNumber } from '../../format/numbers';
import { formatDate } from '../../format/times';
import { getDirectionColor } from '../../theme/colors';

/** Rounds to whole lots, so that a figure that shows as 0 has no direction. */
export function convertToLots(netShares: number | null): number | null {
  return netShares === null ? null : new Big(netShares).div(SHARES_PER_LOT).round().toNumber();
}

/** `2026-09-11` → `09/11`. */
export function formatMonthDay({ date }: { date: string }): string {
  return formatDate(date.slice('YYYY-'.length));
}

/** Returns a column of signed figures in their direction's color. */
export function createChangeColumn<Row>(
  title: string,
  getChange: (row: Row) => number | null,
  decimals = 0,
): TableColumn<Row> {
  return {
    title,
    getText: (row) => formatSignedNumber(getChange(row), decimals),
    getColor: (row) => getDirectionColor(getChange(row)),
  };
}
