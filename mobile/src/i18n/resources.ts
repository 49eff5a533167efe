import type { Language } from './defineMessages';
import { commonMessages } from './messages/common';
import { disclaimerMessages } from './messages/disclaimer';
import { marketMessages } from './messages/market';
import { quoteMessages } from './messages/quote';
import { searchMessages } from './messages/search';
import { stockDetailMessages } from './messages/stockDetail';

/** Each name is the first part of its messages' keys, as in `t('common.retry')`. */
const MESSAGES = {
  common: commonMessages,
  disclaimer: disclaimerMessages,
  market: marketMessages,
  quote: quoteMessages,
  search: searchMessages,
  stockDetail: stockDetailMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof MESSAGES]: (typeof MESSAGES)[Name]['en'] } };
  }
}

function selectLanguage(language: Language) {
  const entries = Object.entries(MESSAGES).map(
    ([name, messages]) => [name, messages[language]] as const,
  );
  return { translation: Object.fromEntries(entries) };
}

export const RESOURCES = { en: selectLanguage('en'), 'zh-TW': selectLanguage('zh-TW') };
