import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

/** The loading state of a chart, a grid or a card. */
export function SkeletonBlock({ height }: { height: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }]}
    />
  );
}

/** The loading state of a list. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.block, styles.nameCell]} />
          <View style={[styles.block, styles.valueCell]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { borderRadius: RADIUS.control, backgroundColor: colors.inputBackground },
  row: { flexDirection: 'row', justifyContent: 'space-between', height: 57, padding: SPACING.lg },
  nameCell: { width: '45%' },
  valueCell: { width: '30%' },
}));
