import {
  alertListSchema,
  type AlertRule,
  type AlertUpdate,
} from '@hongpan/core/alerts/alertSchemas';
import { useMutation, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/RuntimeContext';
import { useApiQuery } from './useApiQuery';

type AlertEdit =
  | { method: 'POST'; body: AlertRule }
  | { method: 'PATCH'; id: string; body: AlertUpdate }
  | { method: 'DELETE'; id: string };

// No event reports that a new trading day has made an alert active again.
const REFETCH_INTERVAL_MS = 60_000;

export function useAlerts() {
  return useApiQuery(
    { path: '/alerts', replySchema: alertListSchema },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}

/** Refetches the alerts and their history. */
export async function invalidateAlerts(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['/alerts'] }),
    queryClient.invalidateQueries({ queryKey: ['/notifications'] }),
  ]);
}

export function useEditAlerts() {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn(edit: AlertEdit) {
      const path = 'id' in edit ? `/alerts/${edit.id}` : '/alerts';
      return apiClient.sendRequest({ ...edit, path, replySchema: z.unknown() });
    },
    onSuccess: () => invalidateAlerts(queryClient),
  });
}
