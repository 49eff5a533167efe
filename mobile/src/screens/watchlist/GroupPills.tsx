import { isGroupReadOnly } from '@hongpan/core/watchlists/limits';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useEntitlement } from '../../billing/useEntitlement';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { useSelectedGroup, useWatchGroups } from '../../watchlists/useWatchlists';

// Leaves part of the previous pill visible beside the selected one.
const SCROLL_MARGIN = 56;

export function GroupPills({ onCreate }: { onCreate: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const groups = useWatchGroups();
  const { limits } = useEntitlement();
  const { selectedGroup, selectGroup } = useSelectedGroup();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToPill({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN) });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.pills}
    >
      {groups.map((group) => {
        const isSelected = group === selectedGroup;
        return (
          // The key changes with the selection, so that a newly selected pill reports its layout.
          <View key={`${group.id} ${isSelected}`} onLayout={isSelected ? scrollToPill : undefined}>
            <Chip
              role="radio"
              selectedStyle="tinted"
              label={`${group.name} (${group.items.length})`}
              icon={isGroupReadOnly(group, groups, limits) ? Lock : undefined}
              isSelected={isSelected}
              onPress={() => selectGroup(group.id)}
            />
          </View>
        );
      })}
      <Chip icon={FolderPlus} label={t('watchlist.group.create')} onPress={onCreate} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { marginRight: SPACING.xs, borderRightWidth: 1, borderRightColor: colors.divider },
  pills: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
}));
