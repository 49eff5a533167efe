import { getSectorNames } from '@hongpan/core/markets/sectors';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { useSessionRefetch } from '../auth/useSessionRefetch';
import { getDisplayName } from '../format/names';
import { useLanguage } from '../i18n/useLanguage';
import { PushHost } from '../push/PushHost';
import { AccountScreen } from '../screens/account/AccountScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EventDetailScreen } from '../screens/calendar/EventDetailScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { EtfZoneScreen } from '../screens/etf/EtfZoneScreen';
import { HealthCheckScreen } from '../screens/healthCheck/HealthCheckScreen';
import { HoldingsScreen } from '../screens/holdings/HoldingsScreen';
import { ImportExportScreen } from '../screens/importExport/ImportExportScreen';
import { RankingsScreen } from '../screens/market/RankingsScreen';
import { SectorQuotesScreen } from '../screens/market/SectorQuotesScreen';
import { SectorsScreen } from '../screens/market/SectorsScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { SymbolNewsScreen } from '../screens/news/SymbolNewsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ImportExportButton } from '../screens/portfolio/ImportExportButton';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { ScreenerScreen } from '../screens/screener/ScreenerScreen';
import { ScreenResultsScreen } from '../screens/screener/ScreenResultsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { StockDetailScreen } from '../screens/stockDetail/StockDetailScreen';
import { ValuationScreen } from '../screens/valuation/ValuationScreen';
import { createHeaderButtonOptions } from './headerButton';
import { LINKING_OPTIONS } from './linking';
import type { StackRoutes } from './routes';
import { renderHeaderlessLayout, renderMarketDataLayout, renderPlainLayout } from './screenLayouts';
import { SearchButton } from './SearchButton';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useNavigationTheme();
  useSessionRefetch();

  return (
    <NavigationContainer theme={theme} linking={LINKING_OPTIONS} onReady={SplashScreen.hide}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: theme.colors.text,
          headerTitleStyle: { fontSize: 16, fontWeight: '700' },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: t('common.appName') }}
        />

        <Stack.Group screenLayout={renderMarketDataLayout}>
          <Stack.Screen
            name="Alerts"
            component={AlertsScreen}
            options={{ title: t('alerts.title') }}
          />
          <Stack.Screen
            name="Calendar"
            component={CalendarScreen}
            options={{ title: t('calendar.title') }}
          />
          <Stack.Screen
            name="Compare"
            component={CompareScreen}
            options={{ title: t('compare.title') }}
          />
          <Stack.Screen
            name="EtfZone"
            component={EtfZoneScreen}
            options={{ title: t('etf.title') }}
          />
          <Stack.Screen
            name="EventDetail"
            component={EventDetailScreen}
            options={({ route }) => ({ title: t(`calendar.types.${route.params.type}`) })}
          />
          <Stack.Screen
            name="HealthCheck"
            component={HealthCheckScreen}
            options={{ title: t('healthCheck.title') }}
          />
          <Stack.Screen
            name="Holdings"
            component={HoldingsScreen}
            options={{ title: t('holdings.title') }}
          />
          <Stack.Screen
            name="Portfolio"
            component={PortfolioScreen}
            options={{
              title: t('portfolio.title'),
              ...createHeaderButtonOptions(<ImportExportButton />),
            }}
          />
          <Stack.Screen
            name="Rankings"
            component={RankingsScreen}
            options={{ title: t('market.rankings') }}
          />
          <Stack.Screen
            name="Screener"
            component={ScreenerScreen}
            options={{ title: t('screener.title') }}
          />
          <Stack.Screen
            name="ScreenResults"
            component={ScreenResultsScreen}
            options={{ title: t('screener.results.title') }}
          />
          <Stack.Screen
            name="SectorQuotes"
            component={SectorQuotesScreen}
            options={({ route }) => ({
              title: getDisplayName(getSectorNames(route.params.sector), language),
            })}
          />
          <Stack.Screen
            name="Sectors"
            component={SectorsScreen}
            options={{ title: t('market.sectors') }}
          />
          <Stack.Screen
            name="StockDetail"
            component={StockDetailScreen}
            options={({ route }) => ({
              title: route.params.symbol,
              ...createHeaderButtonOptions(<SearchButton />),
              // By default, iOS 26 goes back on a swipe anywhere, which would take a chart's drag.
              fullScreenGestureEnabled: false,
            })}
          />
          <Stack.Screen
            name="Valuation"
            component={ValuationScreen}
            options={{ title: t('valuation.title') }}
          />
          <Stack.Screen
            name="SymbolNews"
            component={SymbolNewsScreen}
            options={({ route }) => ({ title: t('news.symbolTitle', route.params) })}
          />
        </Stack.Group>

        <Stack.Group screenLayout={renderPlainLayout}>
          <Stack.Screen
            name="Account"
            component={AccountScreen}
            options={{ title: t('account.title') }}
          />
          <Stack.Screen
            name="Article"
            component={ArticleScreen}
            options={{ title: t('news.title') }}
          />
          <Stack.Screen
            name="Disclaimer"
            component={DisclaimerScreen}
            options={{ title: t('disclaimer.title') }}
          />
          <Stack.Screen
            name="ImportExport"
            component={ImportExportScreen}
            options={{ title: t('importExport.title') }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ title: t('paywall.productName') }}
          />
          <Stack.Screen
            name="Search"
            component={SearchScreen}
            layout={renderHeaderlessLayout}
            options={{ headerShown: false, title: t('search.title') }}
          />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: t('account.signIn') }}
          />
        </Stack.Group>
      </Stack.Navigator>
      <PushHost />
    </NavigationContainer>
  );
}
