import { resolveWebUrl } from '@hongpan/core/news/webUrls';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { isUnknownResource } from '../../api/apiError';
import { useNewsItem } from '../../api/useNews';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ArticleFooter } from './ArticleFooter';
import { ArticlePage } from './ArticlePage';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().services;
  const itemQuery = useNewsItem(route.params.id);
  const missingState = (
    <EmptyState
      icon={Newspaper}
      title={t('news.missingArticle')}
      hint={t('news.missingArticleHint')}
      action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
    />
  );
  if (isUnknownResource(itemQuery.error)) return missingState;

  return (
    <QueryContent query={itemQuery}>
      {(item) => {
        const url = resolveWebUrl(item.url, apiUrl);
        if (url === null) return missingState;
        return (
          <>
            <ArticlePage key={url} url={url} title={item.title} />
            <ArticleFooter symbols={item.symbols} url={url} />
          </>
        );
      }}
    </QueryContent>
  );
}
