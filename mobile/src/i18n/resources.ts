import type { Language } from './defineMessages';
import { accountMessages } from './messages/account';
import { calendarMessages } from './messages/calendar';
import { commonMessages } from './messages/common';
import { disclaimerMessages } from './messages/disclaimer';
import { etfMessages } from './messages/etf';
import { fxMessages } from './messages/fx';
import { globalMessages } from './messages/global';
import { holdingsMessages } from './messages/holdings';
import { marketMessages } from './messages/market';
import { moreMessages } from './messages/more';
import { paywallMessages } from './messages/paywall';
import { quoteMessages } from './messages/quote';
import { searchMessages } from './messages/search';
import { stockDetailMessages } from './messages/stockDetail';
import { watchlistMessages } from './messages/watchlist';

/** Each name is the first part of its messages' keys, as in `t('common.retry')`. */
const MESSAGES = {
  account: accountMessages,
  calendar: calendarMessages,
  common: commonMessages,
  disclaimer: disclaimerMessages,
  etf: etfMessages,
  fx: fxMessages,
  global: globalMessages,
  holdings: holdingsMessages,
  market: marketMessages,
  more: moreMessages,
  paywall: paywallMessages,
  quote: quoteMessages,
  search: searchMessages,
  stockDetail: stockDetailMessages,
  watchlist: watchlistMessages,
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
