import type { CurrencyPair } from '@hongpan/core/fx/currencyPairs';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { RangePriceChart } from '../../components/priceChart/RangePriceChart';
import { InstrumentHeader } from '../../components/quotes/InstrumentHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { DetailTabs } from '../stockDetail/DetailTabs';
import { InstrumentActions } from '../stockDetail/InstrumentActions';
import { Converter } from './Converter';

/** The detail view of a currency pair. The amount and the chart's range outlast a change of pair. */
export function FxDetail({ instrument, pair }: { instrument: Instrument; pair: CurrencyPair }) {
  return (
    <ScreenScrollView>
      <InstrumentHeader instrument={instrument} />
      <InstrumentActions instrument={instrument} />
      {/* Above the chart, the amount and its result stay clear of the keyboard. */}
      <Converter pair={pair} />
      <RangePriceChart instrument={instrument} />
      <DetailTabs instrument={instrument} />
    </ScreenScrollView>
  );
}
