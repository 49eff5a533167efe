import { calculateExposures, calculateUntracedValue } from '@hongpan/core/portfolio/allocation';
import { calculatePercentage } from '@hongpan/core/portfolio/amounts';
import type { Constituent } from '@hongpan/core/portfolio/portfolioSchemas';
import type { PositionValue } from '@hongpan/core/portfolio/positionValue';
import type Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConstituents } from '../../api/useConstituents';
import { AllocationBar } from '../../components/AllocationBar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatMoney } from '../../format/money';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';

const PAGE_ROW_COUNT = 10;

interface ExposureSectionProps {
  holdings: PositionValue[];
  totalValue: Big;
}

/** Adds up what the user holds of each company, directly and through ETFs. */
export function ExposureSection({ holdings, totalValue }: ExposureSectionProps) {
  const { t } = useTranslation();
  const constituentsQuery = useConstituents(
    holdings.flatMap(({ instrument }) => (instrument.kind === 'etf' ? instrument.symbol : [])),
  );
  return (
    <Section title={t('portfolio.allocation.byCompany')}>
      <Card>
        <QueryContent query={constituentsQuery}>
          {({ items }) => (
            <ExposureRows holdings={holdings} totalValue={totalValue} constituents={items} />
          )}
        </QueryContent>
      </Card>
    </Section>
  );
}

function ExposureRows({
  holdings,
  totalValue,
  constituents,
}: ExposureSectionProps & { constituents: Constituent[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const exposures = calculateExposures(holdings, constituents);
  const untracedValue = calculateUntracedValue(holdings, exposures);
  const rows = exposures.slice(0, rowCount).map((exposure) => ({
    ...exposure,
    percent: calculatePercentage(exposure.value, totalValue) ?? 0,
  }));

  return (
    <>
      {rows.map((row) => (
        <View key={row.symbol} testID={`exposure-${row.symbol}`}>
          <AllocationBar
            label={getDisplayName(row, language)}
            detail={formatMoney(row.value)}
            percent={row.percent}
            maxPercent={rows[0]?.percent ?? 100}
            onPress={() => openInstrument(row.symbol)}
          />
          {row.etfValue.gt(0) && (
            <AppText variant="caption" color="textHint">
              {t('portfolio.allocation.sources', {
                direct: formatMoney(row.directValue),
                etf: formatMoney(row.etfValue),
              })}
            </AppText>
          )}
        </View>
      ))}
      {exposures.length > rowCount && (
        <TextButton
          label={t('portfolio.allocation.showMore')}
          onPress={() => setRowCount(2 * rowCount)}
        />
      )}
      {untracedValue.gte(1) && (
        <AppText variant="caption" color="textSecondary">
          {t('portfolio.allocation.untraced', { amount: formatMoney(untracedValue) })}
        </AppText>
      )}
    </>
  );
}
