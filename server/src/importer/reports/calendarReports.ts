import { isWeekend } from '@hongpan/core/dates/calendarDates';
import * as column from './columns';
import { dailyKey, securityCode } from './exchangeColumns';
import { defineReport, SkippedRow } from './report';

export const CALENDAR_REPORTS = [
  defineReport({
    name: 'Market holidays',
    source: 'report',
    columns: {
      holidayDate: column.date('Date', '日期'),
      name: column.requireValue(column.text('Name', '名稱')),
      weekday: column.text('Weekday', '星期'),
      description: column.text('Description', '說明'),
    },
    createRecords: ({ holidayDate, name }) => {
      if (/開始交易|最後交易/.test(name)) return new SkippedRow('trading day');
      if (isWeekend(holidayDate)) return new SkippedRow('weekend');
      return { market_closures: [{ market: 'TWSE', date: holidayDate }] };
    },
  }),
  defineReport({
    name: 'Shareholder meetings',
    source: 'notice',
    columns: {
      ...dailyKey,
      meetingDate: column.date('股東常(臨時)會日期-日期'),
      meetingType: column.requireValue(column.text('股東常(臨時)會日期-常或臨時')),
    },
    createRecords: ({ symbol, meetingDate, meetingType }) => ({
      market_events: [{ symbol, type: 'agm', date: meetingDate, detail: `股東${meetingType}` }],
    }),
  }),
  defineReport({
    name: 'Underwriting notices',
    source: 'notice',
    columns: {
      symbol: securityCode,
      name: column.makeOptional(column.text('證券名稱')),
      drawDate: column.date('抽籤日期'),
      detail: column.text('發行市場'),
      subscription_starts_on: column.date('申購開始日'),
      subscription_ends_on: column.date('申購結束日'),
      plannedPrice: column.positive('承銷價(元)'),
      finalPrice: column.makeOptional(column.positive('實際承銷價(元)')),
      plannedShares: column.count('承銷股數'),
      finalShares: column.makeOptional(column.count('實際承銷股數')),
      cancellation: column.makeOptional(column.text('取消公開抽籤')),
    },
    createRecords: (row) => {
      if (row.cancellation) return new SkippedRow('cancelled');
      return {
        market_events: [
          {
            symbol: row.symbol,
            name: row.name,
            type: 'underwriting',
            date: row.drawDate,
            detail: row.detail,
            subscription_starts_on: row.subscription_starts_on,
            subscription_ends_on: row.subscription_ends_on,
            subscription_price: row.finalPrice ?? row.plannedPrice,
            offered_shares: row.finalShares || row.plannedShares,
          },
        ],
      };
    },
  }),
];
