import type { ActionHistory } from '@hongpan/core/portfolio/portfolioSchemas';
import { createContext, use } from 'react';

interface ActionHistoriesState {
  /** Returns undefined if the device has no history of `symbol`, or one that can lack an action. */
  findHistory: (symbol: string) => ActionHistory | undefined;
  /** The date in Taipei, through which actions are applied. */
  today: string;
  isLoading: boolean;
}

export const ActionHistoriesContext = createContext<ActionHistoriesState | null>(null);

export function useActionHistories(): ActionHistoriesState {
  const state = use(ActionHistoriesContext);
  if (!state) throw new Error('useActionHistories must be called inside <App>');
  return state;
}
