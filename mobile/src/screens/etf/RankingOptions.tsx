import { sortOrderSchema } from '@hongpan/core/api/commonSchemas';
import { returnPeriodSchema, type EtfRanking } from '@hongpan/core/etfs/etfSchemas';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { Toolbar } from '../../components/Toolbar';

interface RankingOptionsProps {
  ranking: EtfRanking;
  onChange: (ranking: EtfRanking) => void;
}

/** The period of the performance ranking, or the direction of a ranking by change or premium. */
export function RankingOptions({ ranking, onChange }: RankingOptionsProps) {
  const { t } = useTranslation();
  const metric = ranking.sort_by;
  if (metric === 'payout' || metric === 'yield') return null;

  return (
    <Toolbar>
      {metric === 'performance' ? (
        <ChipGroup
          isStretched
          options={returnPeriodSchema.options}
          selectedOption={ranking.period}
          getLabel={(period) => t(`etf.periods.${period}`)}
          onSelect={(period) => onChange({ ...ranking, period })}
        />
      ) : (
        <ChipGroup
          options={sortOrderSchema.options}
          selectedOption={ranking.order}
          getLabel={(order) => t(`etf.orders.${metric}.${order}`)}
          onSelect={(order) => onChange({ ...ranking, order })}
        />
      )}
    </Toolbar>
  );
}
