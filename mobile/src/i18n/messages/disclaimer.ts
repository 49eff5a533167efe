import { defineMessages } from '../defineMessages';

export const disclaimerMessages = defineMessages({
  en: {
    title: 'Disclaimer',
    sources: {
      title: 'For reference only',
      body: 'Quotes, figures and news in Hongpan come from third-party sources and are for reference only.',
    },
    accuracy: {
      title: 'Data may be late or wrong',
      body: 'Any figure may be delayed, incomplete or incorrect. Before you trade, check it with your broker or the exchange.',
    },
    decisions: {
      title: 'Your decisions are your own',
      body: 'Nothing in Hongpan is investment advice or an offer to buy or sell. You make your own investment decisions and bear their risk.',
    },
  },
  'zh-TW': {
    title: '免責聲明',
    sources: {
      title: '資料僅供參考',
      body: '紅盤的報價、數據與新聞皆來自第三方，僅供參考。',
    },
    accuracy: {
      title: '資料可能延遲或有誤',
      body: '任何數據都可能延遲、不完整或錯誤。交易前請以券商或交易所的資料為準。',
    },
    decisions: {
      title: '投資決策由你自行負責',
      body: '紅盤的內容不構成投資建議或買賣要約。請自行判斷並承擔投資風險。',
    },
  },
});
