import { useTranslation } from 'react-i18next';
import { useWatchlistNews } from '../../api/useNews';
import { EmptyWatchlistState } from '../../components/EmptyWatchlistState';
import { QueryContent } from '../../components/QueryContent';
import { useWatchedSymbols } from '../../watchlists/useWatchlists';
import { NewsList } from './NewsList';
import { useIsScrolled } from './useIsScrolled';

export function WatchlistNews() {
  const { t } = useTranslation();
  const symbols = useWatchedSymbols();
  if (symbols.length === 0) return <EmptyWatchlistState hint={t('news.emptyWatchlistHint')} />;
  return <SymbolsNews key={symbols.join()} symbols={symbols} />;
}

function SymbolsNews({ symbols }: { symbols: string[] }) {
  const { isScrolled, onScroll } = useIsScrolled();
  const newsQuery = useWatchlistNews(symbols, { isPaused: isScrolled });
  return (
    <QueryContent query={newsQuery}>
      {({ items }) => <NewsList items={items} nextPage={null} onScroll={onScroll} />}
    </QueryContent>
  );
}
