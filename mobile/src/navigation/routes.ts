import type { Board } from '@hongpan/core/markets/marketSchemas';
import type { RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Market: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Disclaimer: undefined;
  Rankings: { board: Board; order: RankingOrder };
  Search: undefined;
  SectorQuotes: { board: Board; sector: string };
  Sectors: { board: Board };
  StockDetail: { symbol: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
