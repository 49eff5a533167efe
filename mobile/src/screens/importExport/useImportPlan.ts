import type { ImportRow } from '@hongpan/core/csv/importRows';
import { planImport, type ImportLookup, type ImportPlan } from '@hongpan/core/csv/planImport';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useEntitlement } from '../../billing/useEntitlement';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { useWatchGroups } from '../../watchlists/useWatchlists';

/** Plans the import again whenever the user's groups or limits change, as after an upgrade. */
export function useImportPlan(
  rows: ImportRow[],
  lookup: ImportLookup,
  defaultGroupName: string,
): ImportPlan {
  const groups = useWatchGroups();
  const { limits } = useEntitlement();
  const { today } = useActionHistories();
  return useMemo(() => {
    const timestamp = new Date().toISOString();
    const context = { limits, timestamp, defaultGroupName, today, createId: randomUUID };
    return planImport(rows, lookup, groups, context);
  }, [rows, lookup, groups, limits, defaultGroupName, today]);
}
