import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useRoute } from '@react-navigation/native';
import { InstrumentRow } from '../../components/InstrumentRow';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useRecentSearches } from '../../search/useRecentSearches';
import { WatchButton } from '../../watchlists/WatchButton';

export function SearchResultRow({ instrument }: { instrument: Instrument }) {
  const { params } = useRoute<ScreenProps<'Search'>['route']>();
  const openInstrument = useOpenInstrument();
  const { recordSearch } = useRecentSearches();

  function openResult() {
    recordSearch(instrument);
    openInstrument(instrument.symbol);
  }

  return (
    <InstrumentRow
      instrument={instrument}
      onPress={openResult}
      accessory={<WatchButton variant="icon" instrument={instrument} groupId={params?.groupId} />}
    />
  );
}
