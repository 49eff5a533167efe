import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { InstrumentRow } from '../../components/InstrumentRow';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useRecentSearches } from './useRecentSearches';

export function SearchResultRow({ instrument }: { instrument: Instrument }) {
  const openInstrument = useOpenInstrument();
  const { recordSearch } = useRecentSearches();

  function openResult() {
    recordSearch(instrument);
    openInstrument(instrument.symbol);
  }

  return <InstrumentRow instrument={instrument} onPress={openResult} />;
}
