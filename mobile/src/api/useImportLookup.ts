import type { ImportRow } from '@hongpan/core/csv/importRows';
import { listLookupSymbols, type ImportLookup } from '@hongpan/core/csv/planImport';
import { instrumentListSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { actionHistoriesSchema } from '@hongpan/core/portfolio/portfolioSchemas';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { fetchBySymbols } from './fetchBySymbols';

/** Loads the instruments and corporate actions against which `rows` are checked. */
export function useImportLookup(rows: readonly ImportRow[]) {
  const { apiClient } = useRuntime();
  const { symbols, soldSymbols } = listLookupSymbols(rows);
  return useQuery({
    queryKey: ['importLookup', symbols, soldSymbols],
    async queryFn(): Promise<ImportLookup> {
      const [instruments, histories] = await Promise.all([
        fetchBySymbols(apiClient, '/instruments', symbols, instrumentListSchema),
        fetchBySymbols(apiClient, '/corporate-actions', soldSymbols, actionHistoriesSchema),
      ]);
      return { instruments, histories };
    },
  });
}
