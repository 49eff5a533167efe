import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import type { ScrollViewProps } from 'react-native';
import type { NextPage } from '../../api/usePagedQuery';
import { PagedList } from '../../components/PagedList';
import { NewsRow } from './NewsRow';
import { NoNewsState } from './NoNewsState';

interface NewsListProps {
  items: NewsItem[];
  nextPage: NextPage | null;
  onScroll: ScrollViewProps['onScroll'];
}

export function NewsList({ items, nextPage, onScroll }: NewsListProps) {
  return (
    <PagedList
      testID="news-list"
      data={items}
      nextPage={nextPage}
      onScroll={onScroll}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <NewsRow item={item} />}
      ListEmptyComponent={NoNewsState}
    />
  );
}
