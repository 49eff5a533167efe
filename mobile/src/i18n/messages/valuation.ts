import { defineMessages } from '../defineMessages';

export const valuationMessages = defineMessages({
  en: {
    title: 'Valuation',
    action: 'Valuation',
    hint: 'Cheap, fair and expensive prices',
    headline: 'Against its own PE history',
    zones: {
      cheap: 'Cheap',
      below_fair: 'Below fair price',
      above_fair: 'Above fair price',
      expensive: 'Expensive',
    },
    aboveFair: '{{gap}} above the fair price of {{price}}',
    belowFair: '{{gap}} below the fair price of {{price}}',
    prices: { cheap: 'Cheap', fair: 'Fair', expensive: 'Expensive' },
    current: 'Now {{price}}',
    methods: {
      pe: {
        title: 'By earnings (PE)',
        perShare: 'Trailing EPS',
        notPositive: 'The company earned nothing over the last four quarters, so it has no PE.',
      },
      pb: {
        title: 'By book value (PB)',
        perShare: 'Book value per share',
        notPositive: 'The book value is zero or negative.',
      },
      dividend: {
        title: 'By dividend yield',
        perShare: 'Cash dividend',
        notPositive: 'The company paid no cash dividend over the last year.',
      },
    },
    unknown: '{{figure}} is not available yet.',
    shortHistory: 'This needs at least three years of history.',
    periodCount: 'Years of history',
    method:
      'Each band averages the yearly lows, means and highs of up to five years. Past ratios do not predict prices, and this is not investment advice.',
  },
  'zh-TW': {
    title: '股票估價',
    action: '估價',
    hint: '估算便宜價、合理價與昂貴價',
    headline: '與自身歷史本益比相比',
    zones: { cheap: '便宜', below_fair: '合理偏低', above_fair: '合理偏高', expensive: '昂貴' },
    aboveFair: '比合理價 {{price}} 高 {{gap}}',
    belowFair: '比合理價 {{price}} 低 {{gap}}',
    prices: { cheap: '便宜價', fair: '合理價', expensive: '昂貴價' },
    current: '現價 {{price}}',
    methods: {
      pe: {
        title: '本益比估價',
        perShare: '近四季 EPS',
        notPositive: '近四季沒有獲利，無法用本益比估價。',
      },
      pb: { title: '股價淨值比估價', perShare: '每股淨值', notPositive: '每股淨值為零或負數。' },
      dividend: {
        title: '殖利率估價',
        perShare: '近一年現金股利',
        notPositive: '近一年沒有配發現金股利。',
      },
    },
    unknown: '尚無{{figure}}的資料。',
    shortHistory: '至少需要三年的歷史資料。',
    periodCount: '採用年數',
    method:
      '各價位取最近五年每年最低、平均與最高比率的平均值。歷史比率不代表未來股價，結果僅供參考，並非投資建議。',
  },
});
