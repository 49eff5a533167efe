import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { HealthDimension, HealthMetric } from '@hongpan/core/research/healthCheckSchemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedRows } from '../../components/DividedRows';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  formatIndicatorValue,
  getIndicatorDescription,
  getIndicatorName,
} from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { ScoreBar } from './ScoreBar';

interface DimensionRowProps {
  instrument: Instrument;
  dimension: HealthDimension;
}

/** A dimension's score, which expands to its metrics. */
export function DimensionRow({ instrument, dimension }: DimensionRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        testID={`dimension-${dimension.key}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.titleLine}>
          <AppText variant="subheading" style={styles.title}>
            {t(`healthCheck.dimensions.${dimension.key}`)}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </View>
        <ScoreBar score={dimension.score} reason={dimension.reason} />
      </Touchable>
      {isExpanded && (
        <View style={styles.metrics}>
          <DividedRows
            items={dimension.metrics}
            getKey={(metric) => metric.key}
            renderRow={(metric) => <MetricRow instrument={instrument} metric={metric} />}
          />
        </View>
      )}
    </>
  );
}

function MetricRow({ instrument, metric }: { instrument: Instrument; metric: HealthMetric }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const { key, value, score, reason, peers } = metric;

  return (
    <View accessible testID="health-metric" style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="label" style={styles.title}>
          {getIndicatorName(key, language)}
        </AppText>
        <AppText variant="figureStrong">
          {formatIndicatorValue(key, value, instrument, language)}
        </AppText>
      </View>
      <AppText variant="caption" color="textHint">
        {getIndicatorDescription(key, language)}
      </AppText>
      <ScoreBar score={score} reason={reason} />
      {peers && (
        <AppText variant="caption" color="textHint">
          {t(`healthCheck.peers.${peers.scope}`, { peerCount: peers.count })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  metrics: { backgroundColor: colors.background },
}));
