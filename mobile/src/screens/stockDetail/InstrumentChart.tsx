import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CandleChart } from '../../components/candleChart/CandleChart';
import { CHART_VIEWS } from '../../components/candleChart/chartPreferenceStore';
import { useChartPreferences } from '../../components/candleChart/useChartPreferences';
import { RangePriceChart } from '../../components/priceChart/RangePriceChart';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { PricedInstrument } from '../../format/prices';
import { SPACING } from '../../theme/layout';

/** The line chart or the candlesticks, whichever the user chose last. */
export function InstrumentChart({ instrument }: { instrument: PricedInstrument }) {
  const { t } = useTranslation();
  const { view, updatePreferences } = useChartPreferences();

  return (
    <View style={styles.container}>
      <UnderlineTabs
        options={CHART_VIEWS}
        selectedOption={view}
        getLabel={(option) => t(`candles.views.${option}`)}
        onSelect={(option) => updatePreferences({ view: option })}
      />
      {view === 'line' ? (
        <RangePriceChart instrument={instrument} />
      ) : (
        <CandleChart instrument={instrument} period={view} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginTop: -SPACING.sm },
});
