import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import type { Board } from '@hongpan/core/markets/marketSchemas';
import type { RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import type { ScreenRule } from '@hongpan/core/research/screenerSchemas';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaywallReason } from '../billing/useOpenPaywall';

export type TabRoutes = {
  Market: undefined;
  Watchlist: undefined;
  Global: undefined;
  News: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Account: undefined;
  Alerts: { tab?: 'list' | 'history' } | undefined;
  Article: { id: string };
  Calendar: undefined;
  Compare: { first?: string; second?: string } | undefined;
  Disclaimer: undefined;
  EtfZone: undefined;
  EventDetail: Pick<MarketEvent, 'symbol' | 'type' | 'date'>;
  HealthCheck: { symbol: string };
  /** `groupId` is the group to show first, if several have trades of `symbol`. */
  Holdings: { symbol: string; groupId?: string };
  ImportExport: undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  Portfolio: undefined;
  Rankings: { board: Board; order: RankingOrder };
  Screener: undefined;
  ScreenResults: { rules: ScreenRule[] };
  /** `groupId` is the watchlist group that results are added to. */
  Search: { groupId?: string } | undefined;
  SectorQuotes: { board: Board; sector: string };
  Sectors: { board: Board };
  SignIn: undefined;
  StockDetail: { symbol: string };
  SymbolNews: { symbol: string };
  Valuation: { symbol: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
