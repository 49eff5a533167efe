import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** Deep links, such as hongpan://stock/2330. */
export const LINKING_OPTIONS: LinkingOptions<StackRoutes> = {
  prefixes: ['hongpan://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Market: '',
          Watchlist: 'watchlist',
          Global: 'global',
          News: 'news',
          More: 'more',
        },
      },
      Account: 'account',
      Alerts: 'alerts',
      Article: 'news/:id',
      Calendar: 'calendar',
      Compare: { path: 'compare', parse: { first: normalizeSymbol, second: normalizeSymbol } },
      Disclaimer: 'disclaimer',
      EtfZone: 'etfs',
      HealthCheck: { path: 'health-check/:symbol', parse: { symbol: normalizeSymbol } },
      ImportExport: 'import-export',
      Paywall: 'vip',
      Portfolio: 'portfolio',
      Screener: 'screener',
      Search: 'search',
      StockDetail: { path: 'stock/:symbol', parse: { symbol: normalizeSymbol } },
      Valuation: { path: 'valuation/:symbol', parse: { symbol: normalizeSymbol } },
    },
  },
};
