import { defineMessages } from '../defineMessages';

export const moreMessages = defineMessages({
  en: {
    title: 'More',
    account: 'Account and settings',
    accountHint: 'Sign in, language, theme and price colors',
    vipHint: 'Research tools and higher limits',
    disclaimerHint: 'Data is for reference only',
  },
  'zh-TW': {
    title: '更多',
    account: '帳戶與設定',
    accountHint: '登入、語言、外觀與漲跌顏色',
    vipHint: '完整研究工具與更高的上限',
    disclaimerHint: '資料僅供參考',
  },
});
