import { getIndicator, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { DEFAULT_SORT_KEY, type SortOrder } from '@hongpan/core/research/screenerSchemas';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScreenMatches } from '../../api/useScreenMatches';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Toolbar } from '../../components/Toolbar';
import { getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { MatchRow } from './MatchRow';
import { ResultsHeader } from './ResultsHeader';

/** Puts the better values first. */
function createSorting(key: IndicatorKey): { sort_by: IndicatorKey; order: SortOrder } {
  return { sort_by: key, order: getIndicator(key).better === 'lower' ? 'asc' : 'desc' };
}

export function ScreenResultsScreen({ route, navigation }: ScreenProps<'ScreenResults'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rules } = route.params;
  const sortKeys = new Set<IndicatorKey>([
    ...rules.map((rule) => rule.indicator),
    DEFAULT_SORT_KEY,
    'change_pct',
    'volume',
  ]);
  const [sorting, setSorting] = useState(createSorting(rules[0]?.indicator ?? DEFAULT_SORT_KEY));
  const isAscending = sorting.order === 'asc';
  const matchesQuery = useScreenMatches({ rules, ...sorting });
  useQuoteSubscription(matchesQuery.data?.map((match) => match.symbol) ?? []);

  return (
    <>
      <Toolbar>
        <View style={styles.sorting}>
          <View style={styles.sortKeys}>
            <ChipGroup
              options={[...sortKeys]}
              selectedOption={sorting.sort_by}
              getLabel={(key) => getIndicatorName(key, language)}
              onSelect={(key) => setSorting(createSorting(key))}
            />
          </View>
          <IconButton
            icon={isAscending ? ArrowUpNarrowWide : ArrowDownWideNarrow}
            label={t(`screener.results.orders.${sorting.order}`)}
            onPress={() => setSorting({ ...sorting, order: isAscending ? 'desc' : 'asc' })}
          />
        </View>
      </Toolbar>
      <QueryContent query={matchesQuery}>
        {(matches) => (
          <PagedList
            key={`${sorting.sort_by} ${sorting.order}`}
            data={matches}
            keyExtractor={(match) => match.symbol}
            renderItem={({ item }) => <MatchRow match={item} />}
            nextPage={matchesQuery.nextPage}
            ListHeaderComponent={
              <ResultsHeader matchCount={matchesQuery.total ?? matches.length} />
            }
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('screener.results.empty')}
                hint={t('screener.results.emptyHint')}
                action={{
                  label: t('screener.results.editRules'),
                  onPress: () => navigation.goBack(),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  sorting: { flexDirection: 'row', gap: SPACING.xs },
  sortKeys: { flex: 1 },
});
