import type { Score } from '@hongpan/core/research/healthCheckSchemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatNumber } from '../../format/numbers';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

const WEAK_SCORE = 30;

/** A score from 0 to 100 as a bar and a figure, or why there is none. */
export function ScoreBar({ score, reason }: Score) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (score === null) {
    return (
      <AppText color="textHint">
        {t(reason === 'not_applicable' ? 'research.notApplicable' : 'research.notEnoughData')}
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View
          style={[styles.fill, score < WEAK_SCORE && styles.weakFill, { width: `${score}%` }]}
        />
      </View>
      <AppText variant="figure" style={styles.figure}>
        {t('healthCheck.score', { score: formatNumber(score) })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.selection },
  weakFill: { backgroundColor: colors.warning },
  figure: { minWidth: 60, textAlign: 'right' },
}));
