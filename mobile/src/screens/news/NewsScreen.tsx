import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { PagedNews } from './PagedNews';
import { WatchlistNews } from './WatchlistNews';

const FEEDS = ['all', 'watchlist'] as const;

export function NewsScreen() {
  const { t } = useTranslation();
  const [feed, setFeed] = useState<(typeof FEEDS)[number]>('all');

  return (
    <>
      <UnderlineTabs
        options={FEEDS}
        selectedOption={feed}
        getLabel={(option) => t(`news.feeds.${option}`)}
        onSelect={setFeed}
      />
      {feed === 'all' ? <PagedNews /> : <WatchlistNews />}
    </>
  );
}
