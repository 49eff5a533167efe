import { rankingOrderSchema, type RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';

interface RankingOrderTabsProps {
  order: RankingOrder;
  onSelect: (order: RankingOrder) => void;
}

export function RankingOrderTabs({ order, onSelect }: RankingOrderTabsProps) {
  const { t } = useTranslation();
  return (
    <UnderlineTabs
      options={rankingOrderSchema.options}
      selectedOption={order}
      getLabel={(option) => t(`market.rankingOrders.${option}`)}
      onSelect={onSelect}
    />
  );
}
