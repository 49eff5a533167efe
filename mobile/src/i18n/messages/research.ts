import { defineMessages } from '../defineMessages';

export const researchMessages = defineMessages({
  en: {
    title: 'Research',
    groups: {
      quote: 'Quote',
      technical: 'Technical',
      chip_flow: 'Chip-flow',
      value: 'Value and dividends',
      profit: 'Profitability',
      growth: 'Growth',
      safety: 'Safety',
      efficiency: 'Efficiency',
    },
    searchIndicators: 'Search indicators',
    noIndicatorHint: 'Try a shorter word, such as "yield" or "margin".',
    notApplicable: 'Not applicable',
    notEnoughData: 'Not enough data',
    unlock: 'Unlock with VIP',
    notCovered:
      'This needs the financial statements of a listed or OTC Taiwanese company, and {{symbol}} has none.',
    dates: {
      close: 'Close {{date}}',
      statements: 'Statements {{date}}',
      revenue: 'Revenue {{date}}',
      chipFlow: 'Chip-flow {{date}}',
    },
    columns: {
      edit: 'Custom columns',
      selected: 'Columns in order ({{selectedCount}} of {{maxCount}})',
      none: 'Choose the figures to show for this group.',
      nextPage: 'Next columns, page {{page}} of {{pageCount}}',
    },
  },
  'zh-TW': {
    title: '研究工具',
    groups: {
      quote: '行情',
      technical: '技術面',
      chip_flow: '籌碼面',
      value: '價值與股利',
      profit: '獲利能力',
      growth: '成長力',
      safety: '財務安全',
      efficiency: '經營效率',
    },
    searchIndicators: '搜尋指標',
    noIndicatorHint: '試試較短的關鍵字，例如「殖利率」或「外資」。',
    notApplicable: '不適用',
    notEnoughData: '資料不足',
    unlock: '升級 VIP 解鎖',
    notCovered: '此功能依據上市櫃公司的財報計算，{{symbol}} 沒有這類資料。',
    dates: {
      close: '收盤 {{date}}',
      statements: '財報 {{date}}',
      revenue: '月營收 {{date}}',
      chipFlow: '籌碼 {{date}}',
    },
    columns: {
      edit: '自訂欄位',
      selected: '欄位順序（{{selectedCount}}／{{maxCount}}）',
      none: '選擇這個群組要顯示的數據。',
      nextPage: '下一組欄位，第 {{page}} 頁，共 {{pageCount}} 頁',
    },
  },
});
