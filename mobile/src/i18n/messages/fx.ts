import { defineMessages } from '../defineMessages';

export const fxMessages = defineMessages({
  en: {
    amount: 'Amount in {{code}}',
    amountError: 'Enter an amount such as 1,000.50, up to 100 billion.',
    sides: { base: 'Convert from', counter: 'Convert to' },
    swap: 'Swap currencies',
    note: 'At the market rate. Banks add a spread.',
  },
  'zh-TW': {
    amount: '{{code}} 金額',
    amountError: '請輸入金額，例如 1,000.50，上限一千億。',
    sides: { base: '持有幣別', counter: '兌換幣別' },
    swap: '對調幣別',
    note: '依市場匯率試算，銀行另有買賣價差。',
  },
});
