import { needsReview } from '@hongpan/core/portfolio/position';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { WarningText } from '../../components/WarningText';
import { formatShortList } from '../../format/names';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { usePortfolioValue, type Portfolio } from './usePortfolio';

/** Names the holdings that the totals leave out, and those that the user should check. */
export function PortfolioWarnings({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { isLoading } = useActionHistories();
  const unpriced = usePortfolioValue(
    portfolio,
    useShallow((value) => value.unpricedSymbols),
  );
  if (isLoading) return null;

  const symbolsByWarning = {
    unpriced,
    noHistory: [...portfolio.positionsBySymbol].flatMap(([symbol, position]) =>
      position ? [] : symbol,
    ),
    needsReview: portfolio.positions.filter(needsReview).map((position) => position.symbol),
  };
  return (['noHistory', 'unpriced', 'needsReview'] as const)
    .filter((warning) => symbolsByWarning[warning].length > 0)
    .map((warning) => {
      const symbols = formatShortList(symbolsByWarning[warning]);
      return (
        <WarningText key={warning} message={t(`portfolio.warnings.${warning}`, { symbols })} />
      );
    });
}
