import { hasTrades } from '@hongpan/core/watchlists/trades';
import { findGroup, listItems } from '@hongpan/core/watchlists/watchlistQueries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import {
  useSelectedGroup,
  useWatchGroups,
  useWatchlistStore,
} from '../../watchlists/useWatchlists';
import { FirstSyncState } from '../watchlist/FirstSyncState';
import { AllocationTab } from './AllocationTab';
import { DividendsTab } from './DividendsTab';
import { EmptyPortfolioState } from './EmptyPortfolioState';
import { GroupCards } from './GroupCards';
import { PositionsTab } from './PositionsTab';
import { ReturnsTab } from './ReturnsTab';
import { usePortfolio } from './usePortfolio';
import { useRateSymbols } from './useRateSymbols';

const TABS = {
  positions: PositionsTab,
  returns: ReturnsTab,
  dividends: DividendsTab,
  allocation: AllocationTab,
};
type TabName = keyof typeof TABS;

export function PortfolioScreen() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<TabName>('positions');
  const [groupId, setGroupId] = useState<string | null>(null);
  const { selectedGroup } = useSelectedGroup();
  const isAwaitingSnapshot = useWatchlistStore((state) => state.isAwaitingSnapshot);
  const tradedGroups = useWatchGroups().filter((group) => group.items.some(hasTrades));
  const filterGroup = findGroup(tradedGroups, groupId);
  const portfolio = usePortfolio(filterGroup?.id);

  const targetGroup = filterGroup ?? selectedGroup;
  const tradedSymbols = listItems(tradedGroups)
    .filter(hasTrades)
    .map((item) => item.symbol);
  const rateSymbols = useRateSymbols(tradedSymbols);
  // The form of a new holding offers the instruments of the target group.
  const targetSymbols = targetGroup?.items.map((item) => item.symbol) ?? [];
  useQuoteSubscription([...new Set([...tradedSymbols, ...rateSymbols, ...targetSymbols])]);

  if (!targetGroup && isAwaitingSnapshot) return <FirstSyncState />;
  if (!targetGroup || tradedGroups.length === 0) return <EmptyPortfolioState group={targetGroup} />;

  const Tab = TABS[tabName];
  return (
    <>
      <UnderlineTabs
        options={Object.keys(TABS) as TabName[]}
        selectedOption={tabName}
        getLabel={(name) => t(`portfolio.tabs.${name}`)}
        onSelect={setTabName}
      />
      <Tab
        portfolio={portfolio}
        targetGroup={targetGroup}
        groupCards={
          tradedGroups.length > 1 && (
            <GroupCards groups={tradedGroups} selectedGroup={filterGroup} onSelect={setGroupId} />
          )
        }
      />
    </>
  );
}
