import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { useTranslation } from 'react-i18next';
import { FactGrid, type Fact } from '../../components/FactGrid';
import type { OptionalNumber } from '../../format/numbers';
import { formatPrice, formatVolume } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useLiveColor, useQuote } from '../../quotes/quoteHooks';

export function SessionFacts({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const quote = useQuote(instrument.symbol);
  const color = useLiveColor(null);
  const isTradable = instrument.kind !== 'index' && instrument.kind !== 'fx';
  const isInTaiwan = isTaiwanMarket(instrument.market);

  function createPriceFact(label: string, price: OptionalNumber): Fact {
    return { label, value: formatPrice(price, instrument), color };
  }

  const facts = [createPriceFact(t('stockDetail.open'), quote?.open)];
  // A currency cross never has a high or a low.
  if (instrument.kind !== 'fx' || quote?.high) {
    facts.push(
      createPriceFact(t('stockDetail.high'), quote?.high),
      createPriceFact(t('stockDetail.low'), quote?.low),
    );
  }
  const referenceLabel = t(isInTaiwan ? 'stockDetail.referencePrice' : 'stockDetail.previousClose');
  facts.push(createPriceFact(referenceLabel, quote?.reference_price));
  if (isTradable && isInTaiwan) {
    facts.push(
      createPriceFact(t('stockDetail.upperLimit'), quote?.upper_limit),
      createPriceFact(t('stockDetail.lowerLimit'), quote?.lower_limit),
    );
  }
  if (isTradable) {
    facts.push({
      label: t('stockDetail.volume'),
      value: formatVolume(quote?.volume, instrument, language),
      color,
    });
  }

  return <FactGrid facts={facts} />;
}
