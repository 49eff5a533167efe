import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRankings } from '../api/useRankings';
import { useSearch } from '../api/useSearch';
import { SPACING } from '../theme/layout';
import { DividedRows } from './DividedRows';
import { EmptyState } from './EmptyState';
import { InstrumentRow } from './InstrumentRow';
import { QueryContent } from './QueryContent';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';

interface ChoiceProps {
  /** Leaves out the instruments that cannot be chosen. */
  filter?: (instrument: Instrument) => boolean;
  onSelect: (instrument: Instrument) => void;
}

interface SymbolPickerSheetProps extends ChoiceProps {
  title: string;
  onClose: () => void;
}

/** Searches for one instrument. Before anything is typed it lists the most traded. */
export function SymbolPickerSheet({ title, onClose, ...choiceProps }: SymbolPickerSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchInput
        autoFocus
        text={text}
        placeholder={t('search.placeholder')}
        onChangeText={setText}
      />
      {/* A constant height keeps the field still while the number of results changes. */}
      <View style={[styles.choices, { minHeight: height }]}>
        {searchText ? (
          <SearchChoices searchText={searchText} {...choiceProps} />
        ) : (
          <MostTradedChoices {...choiceProps} />
        )}
      </View>
    </Sheet>
  );
}

function SearchChoices({ searchText, ...choiceProps }: ChoiceProps & { searchText: string }) {
  const searchQuery = useSearch(searchText);
  return (
    <QueryContent query={searchQuery}>
      {({ items }) => <Choices instruments={items} {...choiceProps} />}
    </QueryContent>
  );
}

function MostTradedChoices(choiceProps: ChoiceProps) {
  const mostTradedQuery = useRankings('listed', 'volume', 20);
  return (
    <QueryContent query={mostTradedQuery}>
      {({ items }) => <Choices instruments={items} {...choiceProps} />}
    </QueryContent>
  );
}

function Choices({ instruments, filter, onSelect }: ChoiceProps & { instruments: Instrument[] }) {
  const { t } = useTranslation();
  const choices = filter ? instruments.filter(filter) : instruments;
  if (choices.length === 0) {
    return <EmptyState icon={SearchX} title={t('search.noMatch')} hint={t('search.noMatchHint')} />;
  }
  return (
    <DividedRows
      items={choices}
      getKey={(instrument) => instrument.symbol}
      renderRow={(instrument) => (
        <InstrumentRow instrument={instrument} onPress={() => onSelect(instrument)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACING.lg },
});
