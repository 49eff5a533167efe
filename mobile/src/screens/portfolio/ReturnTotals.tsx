import {
  calculateAnnualizedReturn,
  calculateTotalProfit,
  MIN_ANNUALIZED_DAY_COUNT,
} from '@hongpan/core/portfolio/returns';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatProfit, formatProfitPercent } from '../../format/money';
import { formatSignedPercent } from '../../format/numbers';
import { useLiveColor } from '../../quotes/quoteHooks';
import { MetricTiles } from './MetricTiles';
import { usePortfolioValue, type Portfolio } from './usePortfolio';

/** The return including dividends, over the amounts that add up to it. */
export function ReturnTotals({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { totals, positionValues } = usePortfolioValue(portfolio, (value) => value);
  const totalProfit = totals && calculateTotalProfit(totals);
  const charges = totals?.realizedCharges.plus(totals.unrealizedCharges);
  const netProfit = charges && totalProfit?.minus(charges);
  const annualizedReturn = calculateAnnualizedReturn(positionValues);
  const totalColor = useLiveColor(totalProfit?.toNumber());
  const annualizedColor = useLiveColor(annualizedReturn);
  const netColor = useLiveColor(netProfit?.toNumber());

  return (
    <MetricTiles
      metrics={[
        {
          label: t('portfolio.totalReturn'),
          value: formatProfit(totalProfit),
          color: totalColor,
          detail: formatProfitPercent(totalProfit, totals?.investment),
        },
        {
          label: t('portfolio.annualizedReturn'),
          value: formatSignedPercent(annualizedReturn),
          color: annualizedColor,
          detail:
            totals && annualizedReturn === null
              ? t('portfolio.annualizedTooEarly', { dayCount: MIN_ANNUALIZED_DAY_COUNT })
              : t('portfolio.annualizedMethod'),
        },
      ]}
    >
      <Card>
        {(['unrealizedProfit', 'realizedProfit', 'dividendIncome'] as const).map((key) => (
          <KeyValueRow
            key={key}
            label={t(`portfolio.${key}`)}
            value={formatProfit(totals?.[key])}
          />
        ))}
        <KeyValueRow label={t('portfolio.charges')} value={formatProfit(charges?.neg())} />
        <Divider />
        <KeyValueRow
          label={t('portfolio.netReturn')}
          value={formatProfit(netProfit)}
          color={netColor}
        />
      </Card>
    </MetricTiles>
  );
}
