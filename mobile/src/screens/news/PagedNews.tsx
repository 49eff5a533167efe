import { useNews } from '../../api/useNews';
import { QueryContent } from '../../components/QueryContent';
import { NewsList } from './NewsList';
import { useIsScrolled } from './useIsScrolled';

/** Every headline about `symbol`, or every headline. */
export function PagedNews({ symbol }: { symbol?: string }) {
  const { isScrolled, onScroll } = useIsScrolled();
  const newsQuery = useNews(symbol, { isPaused: isScrolled });
  return (
    <QueryContent query={newsQuery}>
      {(items) => <NewsList items={items} nextPage={newsQuery.nextPage} onScroll={onScroll} />}
    </QueryContent>
  );
}
