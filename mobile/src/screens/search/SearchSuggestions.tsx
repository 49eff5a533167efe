import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRankings } from '../../api/useRankings';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DividedRows } from '../../components/DividedRows';
import { QueryContent } from '../../components/QueryContent';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useRecentSearches } from '../../search/useRecentSearches';
import { SPACING } from '../../theme/layout';
import { SearchResultRow } from './SearchResultRow';

/** What Search shows before anything is typed. */
export function SearchSuggestions() {
  const { t } = useTranslation();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const { recentSearches, clearSearches } = useRecentSearches();
  const mostTradedQuery = useRankings('listed', 'volume', 10);

  return (
    <ScreenScrollView>
      {recentSearches.length > 0 && (
        <Section
          title={t('search.recent')}
          accessory={<TextButton label={t('search.clearRecent')} onPress={clearSearches} />}
        >
          <View style={styles.chips}>
            {recentSearches.map((search) => (
              <Chip
                key={search.symbol}
                label={getDisplayName(search, language)}
                onPress={() => openInstrument(search.symbol)}
                style={styles.chip}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={t('search.popular')}>
        <Card isPadded={false}>
          <QueryContent query={mostTradedQuery}>
            {({ items }) => (
              <DividedRows
                items={items}
                getKey={(item) => item.symbol}
                renderRow={(item) => <SearchResultRow instrument={item} />}
              />
            )}
          </QueryContent>
        </Card>
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { maxWidth: '100%' },
});
