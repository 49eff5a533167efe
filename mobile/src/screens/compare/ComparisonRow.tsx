import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

interface Cell {
  text: string;
  color?: ColorName;
  isBetter?: boolean;
}

interface ComparisonRowProps {
  label: string;
  /** A null cell is locked and shows a placeholder. */
  cells: (Cell | null)[];
  isHeader?: boolean;
  testID?: string;
}

export function ComparisonRow({ label, cells, isHeader, testID }: ComparisonRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible testID={testID} style={[styles.row, isHeader && styles.header]}>
      <AppText
        variant={isHeader ? 'label' : 'body'}
        color={isHeader ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {cells.map((cell, index) => (
        <View key={index} style={styles.cell}>
          {cell ? (
            <AppText
              variant="figure"
              color={cell.color}
              aria-label={cell.isBetter ? t('compare.better', { value: cell.text }) : undefined}
              style={[styles.value, cell.isBetter && styles.betterValue]}
            >
              {cell.text}
            </AppText>
          ) : (
            <View style={styles.placeholder} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  header: { minHeight: 36, backgroundColor: colors.inputBackground },
  label: { flex: 1 },
  cell: { width: '32%', alignItems: 'flex-end' },
  value: {
    overflow: 'hidden',
    padding: 3,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: 'transparent',
    textAlign: 'right',
  },
  betterValue: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  placeholder: {
    width: '60%',
    height: 14,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.outline,
  },
}));
