import { defineMessages } from '../defineMessages';

export const marketMessages = defineMessages({
  en: {
    title: 'Market',
    indexNames: { listed: 'TAIEX', otc: 'TPEx Index' },
    breadth: {
      advancers: 'Up',
      unchanged: 'Unchanged',
      decliners: 'Down',
      otherDate: 'These counts, the sectors and the rankings are from {{date}}.',
    },
    sectors: 'Sectors',
    allSectors: 'All sectors',
    rankings: 'Hot rankings',
    fullRanking: 'Full ranking',
    rankingOrders: { volume: 'Volume', gainers: 'Gainers', losers: 'Losers' },
    emptyTitle: 'No quotes yet',
    emptyHint: 'This list fills in when the market trades.',
  },
  'zh-TW': {
    title: '大盤',
    indexNames: { listed: '加權指數', otc: '櫃買指數' },
    breadth: {
      advancers: '上漲',
      unchanged: '平盤',
      decliners: '下跌',
      otherDate: '漲跌家數、類股與排行為 {{date}} 的資料。',
    },
    sectors: '類股',
    allSectors: '全部類股',
    rankings: '熱門排行',
    fullRanking: '完整排行',
    rankingOrders: { volume: '成交量', gainers: '漲幅', losers: '跌幅' },
    emptyTitle: '尚無報價',
    emptyHint: '市場有成交後就會顯示。',
  },
});
