import { defineMessages } from '../defineMessages';

export const compareMessages = defineMessages({
  en: {
    title: 'Compare',
    action: 'Compare',
    hint: 'Two companies side by side',
    choose: 'Choose a stock',
    empty: 'Choose two stocks',
    chooseSecond: 'Choose one more stock',
    emptyHint: 'See which leads on price, earnings, growth, dividends and chip-flow.',
    better: '{{value}}, better',
    basics: 'Basics',
    leadCount: 'Fields ahead',
    locked: '{{fieldCount}} more fields with VIP',
    lockedHint: 'Margins, growth, financial safety, technicals and chip-flow.',
  },
  'zh-TW': {
    title: '個股比較',
    action: '比較',
    hint: '兩家公司逐項比一比',
    choose: '選擇股票',
    empty: '選擇兩檔股票',
    chooseSecond: '再選一檔股票',
    emptyHint: '從獲利、股利到籌碼，看看誰勝出。',
    better: '{{value}}，較佳',
    basics: '基本數據',
    leadCount: '領先項目',
    locked: '升級 VIP 再看 {{fieldCount}} 項比較',
    lockedHint: '包含獲利、成長、技術面與籌碼面。',
  },
});
