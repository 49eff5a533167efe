import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** Deep links, such as hongpan://stock/2330. */
export const LINKING_OPTIONS: LinkingOptions<StackRoutes> = {
  prefixes: ['hongpan://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Market: '', Watchlist: 'watchlist', Global: 'global', More: 'more' } },
      Account: 'account',
      Calendar: 'calendar',
      Disclaimer: 'disclaimer',
      EtfZone: 'etfs',
      Paywall: 'vip',
      Search: 'search',
      StockDetail: { path: 'stock/:symbol', parse: { symbol: normalizeSymbol } },
    },
  },
};
