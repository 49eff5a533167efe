import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { useWatchGroups } from '../../watchlists/useWatchlists';
import { GroupPills } from './GroupPills';
import { GroupSheet } from './GroupSheet';

/** The group switcher, with the actions on the selected group. */
export function GroupBar({ selectedGroup }: { selectedGroup: WatchGroup }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openPaywall = useOpenPaywall();
  const groups = useWatchGroups();
  const { limits } = useEntitlement();
  const [isCreating, setIsCreating] = useState(false);
  const [editedGroupId, setEditedGroupId] = useState<string | null>(null);
  const groupId = selectedGroup.id;

  function startCreating() {
    if (groups.length >= limits.maxGroupCount) openPaywall('group_limit');
    else setIsCreating(true);
  }

  return (
    <View style={styles.bar}>
      <GroupPills onCreate={startCreating} />
      <IconButton
        icon={Wallet}
        label={t('portfolio.title')}
        onPress={() => navigation.navigate('Portfolio')}
      />
      <IconButton
        icon={Pencil}
        label={t('watchlist.group.edit')}
        onPress={() => setEditedGroupId(groupId)}
      />
      <IconButton
        icon={Plus}
        label={t('watchlist.addStock')}
        onPress={() => navigation.navigate('Search', { groupId })}
      />

      {isCreating && <GroupSheet onClose={() => setIsCreating(false)} />}
      {editedGroupId === groupId && (
        <GroupSheet group={selectedGroup} onClose={() => setEditedGroupId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingVertical: SPACING.xs, paddingRight: SPACING.md },
});
