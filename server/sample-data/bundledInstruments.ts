import type { InstrumentRecord } from '../src/marketData/marketRecords';
import { SAMPLE_INSTRUMENTS } from './instruments/sampleInstruments';

/** Returns the facts about the well-known instruments, without any generated figure. */
export function readBundledInstruments(): InstrumentRecord[] {
  return SAMPLE_INSTRUMENTS.map(convertToInstrumentRecord);
}

export function convertToInstrumentRecord(instrument: InstrumentRecord): InstrumentRecord {
  const { symbol, name, name_en, kind, market, currency, sector, aliases } = instrument;
  return { symbol, name, name_en, kind, market, currency, sector, aliases };
}
