import type { EtfHolding } from '@hongpan/core/etfs/etfSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEtfInfo } from '../../api/useEtfInfo';
import { AllocationBar } from '../../components/AllocationBar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { getDisplayName } from '../../format/names';
import { formatPercent } from '../../format/numbers';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { SPACING } from '../../theme/layout';

export function EtfHoldingsTab({ instrument }: { instrument: Instrument }) {
  const etfQuery = useEtfInfo(instrument.symbol);
  return (
    <QueryContent query={etfQuery}>{(etf) => <TopHoldings holdings={etf.holdings} />}</QueryContent>
  );
}

function TopHoldings({ holdings }: { holdings: EtfHolding[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  if (holdings.length === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t('etf.holdings.emptyTitle')}
        hint={t('etf.holdings.emptyHint')}
      />
    );
  }

  const weights = holdings.map((holding) => holding.weight);
  const totalWeight = sumValues(weights);
  return (
    <Section
      title={t('etf.holdings.top')}
      accessory={
        <AppText variant="caption" color="textHint">
          {t('etf.holdings.total', { percent: formatPercent(totalWeight) })}
        </AppText>
      }
    >
      <Card style={styles.card}>
        {holdings.map((holding) => (
          <AllocationBar
            key={holding.symbol}
            label={getDisplayName(holding, language)}
            detail={holding.is_instrument ? holding.symbol : undefined}
            percent={holding.weight}
            maxPercent={Math.max(...weights)}
            onPress={holding.is_instrument ? () => openInstrument(holding.symbol) : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
