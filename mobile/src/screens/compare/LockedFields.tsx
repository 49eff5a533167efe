import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { LinearGradient } from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { DividedRows } from '../../components/DividedRows';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { applyOpacity } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { ComparisonRow } from './ComparisonRow';

const PREVIEW_KEYS: IndicatorKey[] = [
  'roe_pct',
  'gross_margin_pct',
  'revenue_yoy_pct',
  'foreign_net_lots',
  'total_return_1y_pct',
  'debt_ratio_pct',
  'pb',
  'market_cap',
];

/** Placeholder rows that fade out under the paywall prompt. The app never has their values. */
export function LockedFields({ fieldCount }: { fieldCount: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cardBackground } = useTheme().colors;
  const openPaywall = useOpenPaywall();

  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Divider />
        <DividedRows
          items={PREVIEW_KEYS}
          getKey={(key) => key}
          renderRow={(key) => (
            <ComparisonRow label={getIndicatorName(key, language)} cells={[null, null]} />
          )}
        />
      </View>
      <LinearGradient
        colors={[
          applyOpacity(cardBackground, 0.35),
          applyOpacity(cardBackground, 0.92),
          cardBackground,
        ]}
        locations={[0, 0.3, 0.45]}
        style={styles.overlay}
      >
        <EmptyState
          icon={Lock}
          title={t('compare.locked', { fieldCount })}
          hint={t('compare.lockedHint')}
          action={{ label: t('research.unlock'), onPress: () => openPaywall('vip_required') }}
        />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingTop: MIN_TOUCH_SIZE },
});
