import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/layout';
import { Chip } from './Chip';
import type { OptionGroupProps } from './optionGroup';

interface ChipGroupProps<Option extends string> extends OptionGroupProps<Option> {
  /** Widens the chips to fill the row. */
  isStretched?: boolean;
}

/** A row of filter chips, which scrolls sideways if they do not fit. */
export function ChipGroup<Option extends string>({
  options,
  selectedOption,
  getLabel,
  onSelect,
  isStretched,
}: ChipGroupProps<Option>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={isStretched ? styles.stretchedRow : styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
          isStretched={isStretched}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm },
  stretchedRow: { flexGrow: 1, gap: SPACING.xs },
});
