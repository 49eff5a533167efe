import { getDisplayName } from '../format/names';
import { useLanguage } from '../i18n/useLanguage';
import { useInstrument } from './quoteHooks';

/** Returns the name of the instrument, or `symbol` until the instrument has loaded. */
export function useSymbolName(symbol: string): string {
  const instrument = useInstrument(symbol);
  const language = useLanguage();
  return instrument ? getDisplayName(instrument, language) : symbol;
}
