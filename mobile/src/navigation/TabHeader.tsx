import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AccountButton } from './AccountButton';
import { MarketStatusPill } from './MarketStatusPill';
import { SearchButton } from './SearchButton';

/** The one header of every tab. */
export function TabHeader() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.wordmark}>
        {t('common.appName')}
      </AppText>
      <MarketStatusPill />
      <SearchButton />
      <AccountButton />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  wordmark: { flex: 1, fontWeight: '800', letterSpacing: 0.5 },
}));
