import { chartRangeSchema, type ChartRange } from '@hongpan/core/quotes/barSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PricedInstrument } from '../../format/prices';
import { ChipGroup } from '../ChipGroup';
import { PriceChart } from './PriceChart';

/** The line chart with its six range chips. */
export function RangePriceChart({ instrument }: { instrument: PricedInstrument }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('1D');

  return (
    <View>
      <PriceChart instrument={instrument} range={range} plotHeight={190} />
      <ChipGroup
        isStretched
        options={chartRangeSchema.options}
        selectedOption={range}
        getLabel={(option) => t(`quote.chart.ranges.${option}`)}
        onSelect={setRange}
      />
    </View>
  );
}
