import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

export function ColumnHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textHint" style={styles.name}>
        {t('watchlist.columns.name')}
      </AppText>
      <AppText variant="caption" color="textHint">
        {t('watchlist.columns.priceAndVolume')}
      </AppText>
      <AppText variant="caption" color="textHint" style={styles.change}>
        {t('watchlist.columns.change')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.inputBackground,
  },
  name: { flex: 1 },
  change: { minWidth: 64, textAlign: 'right' },
}));
