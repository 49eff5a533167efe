import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({
  en: {
    title: 'Search',
    placeholder: 'Symbol or name',
    clearText: 'Clear the search text',
    recent: 'Recent searches',
    clearRecent: 'Clear',
    popular: 'Most traded',
    noMatch: 'No match',
    noMatchHint: 'Try a symbol such as 2330 or 600600.SS, or part of a name.',
  },
  'zh-TW': {
    title: '搜尋',
    placeholder: '輸入代號或名稱',
    clearText: '清除搜尋文字',
    recent: '最近搜尋',
    clearRecent: '清除',
    popular: '熱門股',
    noMatch: '查無符合結果',
    noMatchHint: '試試 2330、600600.SS 等代號，或名稱的一部分。',
  },
});
