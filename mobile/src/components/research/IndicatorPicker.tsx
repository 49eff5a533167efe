import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getIndicatorDescription, getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { DividedRows } from '../DividedRows';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { SearchInput } from '../SearchInput';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { listIndicatorSections, searchIndicators } from './indicatorLists';

interface IndicatorPickerProps {
  selectedKeys: readonly IndicatorKey[];
  /** Disables the indicators that are not selected. */
  isFull?: boolean;
  onPress: (key: IndicatorKey) => void;
}

/** The searchable, grouped catalog, for the body of a sheet. */
export function IndicatorPicker({ selectedKeys, isFull, onPress }: IndicatorPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const sections = listIndicatorSections(searchIndicators(text));

  function renderRow({ key }: { key: IndicatorKey }) {
    const isSelected = selectedKeys.includes(key);
    return (
      <Touchable
        testID={`indicator-${key}`}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        onPress={() => onPress(key)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText variant="label" color={isSelected ? 'selection' : 'textPrimary'}>
            {getIndicatorName(key, language)}
          </AppText>
          <AppText variant="caption" color="textHint">
            {getIndicatorDescription(key, language)}
          </AppText>
        </View>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'selection' : 'textHint'}
        />
      </Touchable>
    );
  }

  // The minimum height keeps the search field still while the number of results changes.
  return (
    <View style={[styles.picker, { minHeight: height }]}>
      <SearchInput
        text={text}
        placeholder={t('research.searchIndicators')}
        onChangeText={setText}
      />
      {sections.map(({ group, items }) => (
        <Section key={group} title={t(`research.groups.${group}`)}>
          <DividedRows items={items} getKey={({ key }) => key} renderRow={renderRow} />
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('search.noMatch')}
          hint={t('research.noIndicatorHint')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
