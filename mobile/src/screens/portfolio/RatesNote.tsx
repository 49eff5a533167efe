import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { formatExactAmount } from '../../format/money';
import { useQuoteStore } from '../../quotes/quoteHooks';
import type { Portfolio } from './usePortfolio';
import { useRateSymbols } from './useRateSymbols';

/** Shows the exchange rates behind the totals, if any holding is in a foreign currency. */
export function RatesNote({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const rateSymbols = useRateSymbols([...portfolio.positionsBySymbol.keys()]);
  const rates = useQuoteStore(({ quotes }) =>
    rateSymbols.map((symbol) => `${symbol} ${formatExactAmount(quotes[symbol]?.last)}`).join(', '),
  );
  if (!rates) return null;

  return (
    <AppText variant="caption" color="textHint">
      {t('portfolio.ratesNote', { rates })}
    </AppText>
  );
}
