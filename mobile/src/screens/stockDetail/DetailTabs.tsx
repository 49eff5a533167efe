import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket } from '@hongpan/core/markets/marketSchemas';
import { isTaiwanStock } from '@hongpan/core/research/coverage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { EventsTab } from '../calendar/EventsTab';
import { ChipFlowTab } from '../chipFlow/ChipFlowTab';
import { EtfDividendsTab } from '../etf/EtfDividendsTab';
import { EtfHoldingsTab } from '../etf/EtfHoldingsTab';
import { EtfReturnsTab } from '../etf/EtfReturnsTab';
import { FinancialsTab } from '../financials/FinancialsTab';
import { NewsTab } from '../news/NewsTab';
import { OverviewTab } from './OverviewTab';

/** Each tab's content, by the key of its label. */
const TAB_COMPONENTS = {
  'stockDetail.overview': OverviewTab,
  'chipFlow.title': ChipFlowTab,
  'financials.title': FinancialsTab,
  'etf.dividends.title': EtfDividendsTab,
  'etf.returns.title': EtfReturnsTab,
  'etf.holdings.title': EtfHoldingsTab,
  'news.title': NewsTab,
  'calendar.events': EventsTab,
};
type TabKey = keyof typeof TAB_COMPONENTS;

export function DetailTabs({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const tabKeys: TabKey[] = ['stockDetail.overview'];
  if (isTaiwanMarket(instrument.market) && instrument.kind !== 'index') {
    tabKeys.push('chipFlow.title');
  }
  if (isTaiwanStock(instrument)) tabKeys.push('financials.title');
  if (instrument.kind === 'etf') {
    tabKeys.push('etf.dividends.title', 'etf.returns.title', 'etf.holdings.title');
  }
  tabKeys.push('news.title');
  if (['stock', 'etf', 'adr'].includes(instrument.kind)) tabKeys.push('calendar.events');
  const [selectedKey, setSelectedKey] = useState<TabKey>('stockDetail.overview');
  const SelectedTab = TAB_COMPONENTS[selectedKey];

  return (
    <>
      {tabKeys.length > 1 && (
        <UnderlineTabs
          options={tabKeys}
          selectedOption={selectedKey}
          getLabel={(key) => t(key)}
          onSelect={setSelectedKey}
        />
      )}
      <SelectedTab instrument={instrument} />
    </>
  );
}
