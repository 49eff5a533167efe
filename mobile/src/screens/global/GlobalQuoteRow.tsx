import { getCurrency } from '@hongpan/core/fx/currencies';
import { parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import type { GlobalItem } from '@hongpan/core/globalMarkets/globalSchemas';
import { ADR_TERMS, type AdrTerms } from '@hongpan/core/instruments/adrs';
import { useTranslation } from 'react-i18next';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { formatSignedPercent } from '../../format/numbers';
import { formatPriceUnit } from '../../format/priceUnits';
import { useAdrComparison } from './useAdrComparison';

export function GlobalQuoteRow({ item }: { item: GlobalItem }) {
  const { t } = useTranslation();
  const adrTerms = ADR_TERMS.get(item.symbol);
  if (adrTerms) return <AdrRow item={item} terms={adrTerms} />;

  const hasUnit = item.kind !== 'index' && item.kind !== 'fx';
  return (
    <QuoteRow
      instrument={shortenPairName(item)}
      initialQuote={item.quote ?? undefined}
      note={hasUnit ? formatPriceUnit(item, t) : undefined}
    />
  );
}

function AdrRow({ item, terms }: { item: GlobalItem; terms: AdrTerms }) {
  const { t } = useTranslation();
  const { comparison } = useAdrComparison(item.symbol, terms);
  return (
    <QuoteRow
      instrument={item}
      initialQuote={item.quote ?? undefined}
      note={`${t('global.adr.premium')} ${formatSignedPercent(comparison?.premiumPercent)}`}
    />
  );
}

/** A group's heading names one currency of its pairs, so a row names only the other. */
function shortenPairName(item: GlobalItem): GlobalItem {
  const pair = parsePairSymbol(item.symbol);
  if (!pair || (item.group !== 'in_twd' && item.group !== 'per_usd')) return item;

  const { name, name_en } = getCurrency(item.group === 'in_twd' ? pair.base : pair.counter);
  return { ...item, name, name_en };
}
