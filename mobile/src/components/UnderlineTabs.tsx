import { ScrollView } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import type { OptionGroupProps } from './optionGroup';
import { Touchable } from './Touchable';

/** Sub-tabs that share the row's width, and scroll sideways if they do not fit. */
export function UnderlineTabs<Option extends string>({
  options,
  selectedOption,
  getLabel,
  onSelect,
}: OptionGroupProps<Option>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(option)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="label" color={isSelected ? 'selection' : 'textSecondary'}>
              {getLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.selection },
}));
