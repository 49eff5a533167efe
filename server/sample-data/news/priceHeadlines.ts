import { sumValues } from '@hongpan/core/numbers/sumValues';
import { requireItem } from '../collections';
import { roundPrice } from '../prices/validPrices';
import type { Headline, HeadlineFacts } from './headlineFacts';
import { describeChange, formatDay, formatNumber, formatRatio } from './headlineFormats';

export function listPriceHeadlines({ instrument, bars }: HeadlineFacts): Headline[] {
  const { name } = instrument;
  const { date, open, high, low, close, volume, reference_price } = requireItem(bars, -1);
  const previousVolume = requireItem(bars, -2).volume;
  const day = formatDay(date);

  const formatPrice = (price: number) => formatNumber(roundPrice(instrument, price));
  const listCloses = (sessionCount: number) => bars.slice(-sessionCount).map((bar) => bar.close);
  const getHigh = (sessionCount: number) => Math.max(...listCloses(sessionCount));
  const getLow = (sessionCount: number) => Math.min(...listCloses(sessionCount));
  const getAverage = (sessionCount: number) => sumValues(listCloses(sessionCount)) / sessionCount;
  const describeReturn = (sessionCount: number) =>
    describeChange(close, requireItem(bars, -1 - sessionCount).close);
  const describePosition = (sessionCount: number) =>
    close >= getAverage(sessionCount) ? '之上' : '之下';

  return [
    `${name} ${day} 收在 ${formatPrice(close)}，單日${describeChange(close, reference_price)}`,
    `${name} ${day} 開盤 ${formatPrice(open)}，盤中最高 ${formatPrice(high)}、最低 ${formatPrice(low)}`,
    `盤後回顧：${name} ${day} 振幅 ${formatRatio((high - low) / reference_price)}`,
    `短線走勢：${name}近 5 個交易日${describeReturn(5)}`,
    `${name}近 20 個交易日${describeReturn(20)}，近 60 個交易日${describeReturn(60)}`,
    `長線回顧：${name}近 240 個交易日${describeReturn(240)}`,
    `${name}收在月線${describePosition(20)}，20 日均價 ${formatPrice(getAverage(20))}`,
    `技術面：${name}位於季線 ${formatPrice(getAverage(60))} ${describePosition(60)}`,
    `${name}年線來到 ${formatPrice(getAverage(240))}，${day} 收盤在年線${describePosition(240)}`,
    `${name}近 20 日收盤介於 ${formatPrice(getLow(20))} 至 ${formatPrice(getHigh(20))}`,
    `數字看行情：${name}近 240 日最高收 ${formatPrice(getHigh(240))}，最低收 ${formatPrice(getLow(240))}`,
    volume && previousVolume
      ? `${name} ${day} 成交量較前一日${describeChange(volume, previousVolume, ['增加', '減少'])}`
      : null,
  ];
}
