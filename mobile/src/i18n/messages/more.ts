import { defineMessages } from '../defineMessages';

export const moreMessages = defineMessages({
  en: {
    title: 'More',
    markets: 'Markets',
    etfHint: 'Rankings by return, payout and yield',
    calendarHint: 'Ex-dates, meetings and underwriting',
    account: 'Account and settings',
    accountHint: 'Sign in, language, theme and price colors',
    vipHint: 'Research tools and higher limits',
    disclaimerHint: 'Data is for reference only',
  },
  'zh-TW': {
    title: '更多',
    markets: '市場資訊',
    etfHint: '績效、配息、殖利率與折溢價排行',
    calendarHint: '除權息、股東會、法說會與股票抽籤',
    account: '帳戶與設定',
    accountHint: '登入、語言、外觀與漲跌顏色',
    vipHint: '完整研究工具與更高的上限',
    disclaimerHint: '資料僅供參考',
  },
});
