import {
  strategyListSchema,
  strategySchema,
  type StrategyFields,
} from '@hongpan/core/research/screenerSchemas';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ApiRequest } from './apiClient';
import { useApiQuery } from './useApiQuery';

const PATH = '/strategies';

export function useStrategies() {
  return useApiQuery({ path: PATH, replySchema: strategyListSchema });
}

function useStrategyMutation<Input>(createRequest: (input: Input) => ApiRequest<unknown>) {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => apiClient.sendRequest(createRequest(input)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [PATH] }),
  });
}

/** Updates the strategy that has `id`, or creates one. */
export function useSaveStrategy() {
  return useStrategyMutation(({ id, ...body }: Partial<StrategyFields> & { id?: string }) => ({
    method: id ? 'PATCH' : 'POST',
    path: id ? `${PATH}/${id}` : PATH,
    body,
    replySchema: strategySchema,
  }));
}

export function useDeleteStrategy() {
  return useStrategyMutation((id: string) => ({
    method: 'DELETE',
    path: `${PATH}/${id}`,
    replySchema: z.unknown(),
  }));
}
