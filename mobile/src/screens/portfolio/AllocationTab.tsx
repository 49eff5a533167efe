import { getSectorNames } from '@hongpan/core/markets/sectors';
import { allocateBySector, getCategoryKey } from '@hongpan/core/portfolio/allocation';
import { calculatePercentage } from '@hongpan/core/portfolio/amounts';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { AllocationBar } from '../../components/AllocationBar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { SkeletonBlock } from '../../components/Skeleton';
import { formatMoney } from '../../format/money';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { ExposureSection } from './ExposureSection';
import type { PortfolioTabProps } from './portfolioTab';
import { PortfolioWarnings } from './PortfolioWarnings';
import { RatesNote } from './RatesNote';
import { usePortfolioValue, type Portfolio } from './usePortfolio';

export function AllocationTab({ portfolio, groupCards }: PortfolioTabProps) {
  const { isLoading } = useActionHistories();
  return (
    <ScreenScrollView>
      {groupCards}
      <PortfolioWarnings portfolio={portfolio} />
      {isLoading ? <SkeletonBlock height={240} /> : <Allocation portfolio={portfolio} />}
      <RatesNote portfolio={portfolio} />
    </ScreenScrollView>
  );
}

function Allocation({ portfolio }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { positionValues, totals } = usePortfolioValue(portfolio, (value) => value);
  const holdings = positionValues.filter(({ marketValue }) => marketValue.gt(0));
  if (!totals || holdings.length === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t('portfolio.allocation.emptyTitle')}
        hint={t('portfolio.allocation.emptyHint')}
      />
    );
  }

  const sectors = allocateBySector(holdings).map((sector) => ({
    ...sector,
    percent: calculatePercentage(sector.value, totals.marketValue) ?? 0,
  }));
  return (
    <>
      <Section title={t('portfolio.allocation.bySector')}>
        <Card testID="sector-allocation">
          {sectors.map(({ category, value, percent }) => (
            <AllocationBar
              key={getCategoryKey(category)}
              label={
                'sector' in category
                  ? getDisplayName(getSectorNames(category.sector), language)
                  : t(`portfolio.allocation.assetClasses.${category.assetClass}`)
              }
              detail={formatMoney(value)}
              percent={percent}
              maxPercent={sectors[0]?.percent ?? 100}
            />
          ))}
        </Card>
      </Section>
      {holdings.some(({ instrument }) => instrument.kind === 'etf') && (
        <ExposureSection holdings={holdings} totalValue={totals.marketValue} />
      )}
    </>
  );
}
