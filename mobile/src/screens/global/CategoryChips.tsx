import {
  globalCategorySchema,
  type GlobalCategory,
} from '@hongpan/core/globalMarkets/globalSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../theme/layout';

const FIRST_ROW_LENGTH = 5;
const CATEGORY_ROWS = [
  globalCategorySchema.options.slice(0, FIRST_ROW_LENGTH),
  globalCategorySchema.options.slice(FIRST_ROW_LENGTH),
];

interface CategoryChipsProps {
  category: GlobalCategory;
  onSelect: (category: GlobalCategory) => void;
}

/** The chips take two rows, since a scrolling row would give no sign of its last categories. */
export function CategoryChips({ category, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      {CATEGORY_ROWS.map((options, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {options.map((option) => (
            <Chip
              key={option}
              isStretched
              role="radio"
              label={t(`global.categories.${option}`)}
              isSelected={option === category}
              onPress={() => onSelect(option)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
