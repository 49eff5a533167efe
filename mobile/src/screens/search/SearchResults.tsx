import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearch } from '../../api/useSearch';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenList } from '../../components/ScreenList';
import { SPACING } from '../../theme/layout';
import { groupResultsByMarket } from './groupResults';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const searchQuery = useSearch(searchText);

  return (
    <QueryContent query={searchQuery}>
      {({ items }) => (
        <ScreenList
          data={groupResultsByMarket(items)}
          keyExtractor={(row) => (typeof row === 'string' ? `market ${row}` : row.symbol)}
          getItemType={(row) => typeof row}
          renderItem={({ item: row }) =>
            typeof row === 'string' ? (
              <AppText role="heading" variant="overline" color="textHint" style={styles.heading}>
                {t(`quote.markets.${row}`)}
              </AppText>
            ) : (
              <SearchResultRow instrument={row} />
            )
          }
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('search.noMatch')} hint={t('search.noMatchHint')} />
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
