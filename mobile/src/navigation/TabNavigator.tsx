import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { GlobalScreen } from '../screens/global/GlobalScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import type { TabRoutes } from './routes';
import { renderMarketDataLayout, renderPlainLayout } from './screenLayouts';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={renderMarketDataLayout}
      screenOptions={{
        header: () => <TabHeader />,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Market"
        component={MarketScreen}
        options={createTabOptions(t('market.title'), ChartLine)}
      />
      <Tab.Screen
        name="Watchlist"
        component={WatchlistScreen}
        options={createTabOptions(t('watchlist.title'), Star)}
      />
      <Tab.Screen
        name="Global"
        component={GlobalScreen}
        options={createTabOptions(t('global.title'), Globe)}
      />
      <Tab.Screen
        name="News"
        component={NewsScreen}
        options={createTabOptions(t('news.title'), Newspaper)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        layout={renderPlainLayout}
        options={createTabOptions(t('more.title'), LayoutGrid)}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        color={focused ? 'selection' : 'textHint'}
        allowFontScaling={false}
      >
        {title}
      </AppText>
    ),
  };
}

function TabIcon({ icon, isFocused }: { icon: LucideIcon; isFocused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isFocused && styles.focusedPill]}>
      <Icon icon={icon} size={20} color={isFocused ? 'selection' : 'textHint'} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
  focusedPill: { backgroundColor: colors.selectionBackground },
}));
