import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import type { ReactNode } from 'react';
import type { Portfolio } from './usePortfolio';

export interface PortfolioTabProps {
  portfolio: Portfolio;
  /** The group that a new holding is added to. */
  targetGroup: WatchGroup;
  /** Scrolls away with the tab's content. */
  groupCards: ReactNode;
}
