import type { Language } from './defineMessages';
import { accountMessages } from './messages/account';
import { alertsMessages } from './messages/alerts';
import { calendarMessages } from './messages/calendar';
import { candlesMessages } from './messages/candles';
import { chipFlowMessages } from './messages/chipFlow';
import { commonMessages } from './messages/common';
import { compareMessages } from './messages/compare';
import { disclaimerMessages } from './messages/disclaimer';
import { etfMessages } from './messages/etf';
import { financialsMessages } from './messages/financials';
import { fxMessages } from './messages/fx';
import { globalMessages } from './messages/global';
import { healthCheckMessages } from './messages/healthCheck';
import { holdingsMessages } from './messages/holdings';
import { importExportMessages } from './messages/importExport';
import { marketMessages } from './messages/market';
import { moreMessages } from './messages/more';
import { newsMessages } from './messages/news';
import { paywallMessages } from './messages/paywall';
import { portfolioMessages } from './messages/portfolio';
import { quoteMessages } from './messages/quote';
import { researchMessages } from './messages/research';
import { screenerMessages } from './messages/screener';
import { searchMessages } from './messages/search';
import { stockDetailMessages } from './messages/stockDetail';
import { valuationMessages } from './messages/valuation';
import { watchlistMessages } from './messages/watchlist';

/** Each name is the first part of its messages' keys, as in `t('common.retry')`. */
const MESSAGES = {
  account: accountMessages,
  alerts: alertsMessages,
  calendar: calendarMessages,
  candles: candlesMessages,
  chipFlow: chipFlowMessages,
  common: commonMessages,
  compare: compareMessages,
  disclaimer: disclaimerMessages,
  etf: etfMessages,
  financials: financialsMessages,
  fx: fxMessages,
  global: globalMessages,
  healthCheck: healthCheckMessages,
  holdings: holdingsMessages,
  importExport: importExportMessages,
  market: marketMessages,
  more: moreMessages,
  news: newsMessages,
  paywall: paywallMessages,
  portfolio: portfolioMessages,
  quote: quoteMessages,
  research: researchMessages,
  screener: screenerMessages,
  search: searchMessages,
  stockDetail: stockDetailMessages,
  valuation: valuationMessages,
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
