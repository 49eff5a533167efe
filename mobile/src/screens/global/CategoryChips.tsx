import {
  globalCategorySchema,
  type GlobalCategory,
} from '@hongpan/core/globalMarkets/globalSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../theme/layout';

interface CategoryChipsProps {
  category: GlobalCategory;
  onSelect: (category: GlobalCategory) => void;
}

/** The chips wrap, since a scrolling row would give no sign of its last categories. */
export function CategoryChips({ category, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {globalCategorySchema.options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`global.categories.${option}`)}
          isSelected={option === category}
          onPress={() => onSelect(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  chip: { flexGrow: 1, minWidth: '20%' },
});
