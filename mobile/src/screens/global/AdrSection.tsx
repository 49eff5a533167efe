import { createPairInstrument } from '@hongpan/core/fx/currencyPairs';
import type { AdrTerms } from '@hongpan/core/instruments/adrs';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Section } from '../../components/Section';
import { getDisplayName } from '../../format/names';
import { formatNumber, formatSignedPercent } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useInstrument, useLiveColor } from '../../quotes/quoteHooks';
import { useAdrComparison } from './useAdrComparison';

const USD_TWD = createPairInstrument({ base: 'USD', counter: 'TWD' });

/** What an ADR adds to the overview of Stock detail. */
export function AdrSection({ symbol, terms }: { symbol: string; terms: AdrTerms }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const homeStock = useInstrument(terms.homeSymbol);
  const { quotes, comparison } = useAdrComparison(symbol, terms);
  const premiumColor = useLiveColor(comparison?.premiumPercent);

  return (
    <Section title={t('global.adr.title')}>
      <Card testID="adr-comparison">
        <KeyValueRow
          label={t('global.adr.premium')}
          value={formatSignedPercent(comparison?.premiumPercent)}
          color={premiumColor}
        />
        <KeyValueRow
          label={t('global.adr.convertedPrice')}
          value={formatNumber(comparison?.convertedPrice, 2)}
        />
        <KeyValueRow
          label={t('global.adr.homePrice')}
          value={formatNumber(quotes.homeStock?.last, 2)}
        />
        <KeyValueRow
          label={t('global.adr.rate')}
          value={formatPrice(quotes.usdTwd?.last, USD_TWD)}
        />
        <KeyValueRow label={t('global.adr.ratio')} value={formatNumber(terms.sharesPerAdr)} />
        {homeStock && (
          <Button
            variant="secondary"
            label={t('global.adr.openHome', {
              name: getDisplayName(homeStock, language),
              symbol: homeStock.symbol,
            })}
            onPress={() => openInstrument(homeStock.symbol)}
          />
        )}
      </Card>
    </Section>
  );
}
