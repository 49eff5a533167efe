import { writeWatchlistCsv } from '@hongpan/core/csv/writeWatchlistCsv';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useShowToast } from '../../toasts/useShowToast';
import { useWatchedSymbols, useWatchGroups } from '../../watchlists/useWatchlists';

/** Returns a function that hands every group, read-only ones included, to the share sheet. */
export function useExportCsv(): () => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { services, quoteStore } = useRuntime();
  const showToast = useShowToast();
  const { today } = useActionHistories();
  const groups = useWatchGroups();
  const symbols = useWatchedSymbols();
  // The subscription loads the names of the symbols that no screen has shown yet.
  useQuoteSubscription(symbols);

  function getName(symbol: string): string {
    const instrument = quoteStore.getState().instruments[symbol];
    return instrument ? getDisplayName(instrument, language) : '';
  }

  return function exportCsv() {
    if (symbols.length === 0) {
      showToast({ message: t('importExport.nothingToExport') });
      return;
    }
    services.fileService
      .shareCsv(`hongpan-${today}.csv`, writeWatchlistCsv(groups, language, getName))
      .catch(() => showToast({ message: t('importExport.exportFailed') }));
  };
}
