import { defineMessages } from '../defineMessages';

export const healthCheckMessages = defineMessages({
  en: {
    title: 'Health check',
    action: 'Health check',
    hint: '35 metrics, ranked in the sector',
    overall: 'Overall score',
    score: '{{score}} pts',
    dimensions: {
      profitability: 'Profitability',
      growth: 'Growth',
      safety: 'Safety',
      efficiency: 'Efficiency',
      value: 'Value and dividends',
      momentum: 'Chip-flow and momentum',
    },
    axes: {
      profitability: 'Profit',
      growth: 'Growth',
      safety: 'Safety',
      efficiency: 'Efficiency',
      value: 'Value',
      momentum: 'Chip-flow',
    },
    peers: {
      sector: 'Among {{peerCount}} in the sector',
      market: 'Among {{peerCount}} in the whole market',
    },
    financial: 'This is a financial company, so safety, efficiency, margins and PS are not scored.',
    method:
      'A score of 80 means ahead of 80% of the sector. Where fewer than five of its stocks have a figure, the whole market is used.',
  },
  'zh-TW': {
    title: '個股健檢',
    action: '健檢',
    hint: '六大面向、35 項指標比同業',
    overall: '綜合評分',
    score: '{{score}}分',
    dimensions: {
      profitability: '獲利能力',
      growth: '成長力',
      safety: '財務安全',
      efficiency: '經營效率',
      value: '價值與股利',
      momentum: '籌碼與動能',
    },
    axes: {
      profitability: '獲利',
      growth: '成長',
      safety: '安全',
      efficiency: '效率',
      value: '價值',
      momentum: '籌碼',
    },
    peers: { sector: '同業 {{peerCount}} 檔比較', market: '全市場 {{peerCount}} 檔比較' },
    financial: '金融業的財報結構不同，財務安全、經營效率、利潤率與股價營收比不列入評分。',
    method: '80 分代表贏過 80% 的同業。同業有數據的股票不足 5 檔時，改與全市場比較。',
  },
});
