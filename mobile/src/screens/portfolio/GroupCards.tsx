import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatProfit } from '../../format/money';
import { useLiveColor } from '../../quotes/quoteHooks';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { usePortfolio, usePortfolioValue } from './usePortfolio';

interface GroupCardsProps {
  groups: WatchGroup[];
  /** Undefined for all groups. */
  selectedGroup: WatchGroup | undefined;
  onSelect: (groupId: string | null) => void;
}

/** Narrows the portfolio to one group. Each card shows its group's unrealized profit. */
export function GroupCards({ groups, selectedGroup, onSelect }: GroupCardsProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {[undefined, ...groups].map((group) => (
        <GroupCard
          key={group?.id ?? 'all'}
          group={group}
          isSelected={group === selectedGroup}
          onPress={() => onSelect(group?.id ?? null)}
        />
      ))}
    </ScrollView>
  );
}

interface GroupCardProps {
  group: WatchGroup | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function GroupCard({ group, isSelected, onPress }: GroupCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const portfolio = usePortfolio(group?.id);
  // A card has no room for a notice, so it shows no total that leaves a holding out.
  const profit = usePortfolioValue(portfolio, ({ positionValues, totals }) =>
    positionValues.length === portfolio.positionsBySymbol.size ? totals?.unrealizedProfit : null,
  );
  const profitColor = useLiveColor(profit?.toNumber());

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <AppText variant="label" color={isSelected ? 'selection' : 'textSecondary'} numberOfLines={1}>
        {group?.name ?? t('portfolio.allGroups')}
      </AppText>
      <AppText variant="figureCaption" color={profitColor}>
        {formatProfit(profit)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    gap: 2,
    minWidth: 104,
    maxWidth: 180,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  selectedCard: { borderColor: colors.selection },
}));
