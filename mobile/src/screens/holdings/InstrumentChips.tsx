import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { ChipGroup } from '../../components/ChipGroup';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';

interface InstrumentChipsProps {
  instruments: Instrument[];
  selectedSymbol: string;
  onSelect: (instrument: Instrument) => void;
}

export function InstrumentChips({ instruments, selectedSymbol, onSelect }: InstrumentChipsProps) {
  const language = useLanguage();
  const getInstrument = (symbol: string) =>
    instruments.find((instrument) => instrument.symbol === symbol) as Instrument;

  return (
    <ChipGroup
      options={instruments.map((instrument) => instrument.symbol)}
      selectedOption={selectedSymbol}
      getLabel={(symbol) => getDisplayName(getInstrument(symbol), language)}
      onSelect={(symbol) => onSelect(getInstrument(symbol))}
    />
  );
}
