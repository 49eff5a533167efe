import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';
import { sanitizeLink } from './sanitizeLink';

/** Deep links, such as hongpan://stock/2330. */
export const LINKING_OPTIONS: LinkingOptions<StackRoutes> = {
  prefixes: ['hongpan://'],
  getStateFromPath: (link, config) => getStateFromPath(sanitizeLink(link), config),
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
      Compare: 'compare',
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
