import type { Candle } from '@hongpan/core/candles/candleSchemas';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { useLiveColor } from '../../quotes/quoteHooks';
import { listGridValues, type ValueScale } from '../charts/valueScale';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';

interface PriceAxisProps {
  instrument: PricedInstrument;
  scale: ValueScale;
  lastCandle: Candle;
}

/** The prices of the grid lines, and the latest price while that is within the scale. */
export function PriceAxis({ instrument, scale, lastCandle }: PriceAxisProps) {
  const { close, reference_price } = lastCandle;
  const closeColor = useLiveColor(calculateChange(close, reference_price).change);
  const closeY = scale.getY(close);
  const isCloseVisible = close >= scale.min && close <= scale.max;
  const gridPrices = listGridValues(scale).filter(
    (price) => !isCloseVisible || Math.abs(scale.getY(price) - closeY) >= LABEL_HEIGHT,
  );

  return (
    <>
      {gridPrices.map((price) => (
        <ChartLabel key={price} text={formatPrice(price, instrument)} y={scale.getY(price)} />
      ))}
      {isCloseVisible && (
        <ChartLabel
          text={formatPrice(close, instrument)}
          y={closeY}
          color="onPrimary"
          backgroundColor={closeColor}
        />
      )}
    </>
  );
}
