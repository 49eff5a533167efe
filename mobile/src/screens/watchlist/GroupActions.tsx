import { findPredecessor } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { SPACING } from '../../theme/layout';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import {
  useIsGroupReadOnly,
  useSelectedGroup,
  useWatchGroups,
} from '../../watchlists/useWatchlists';

/** Moves or deletes a group. */
export function GroupActions({ group, onDelete }: { group: WatchGroup; onDelete: () => void }) {
  const { t } = useTranslation();
  const editWatchlists = useEditWatchlists();
  const groups = useWatchGroups();
  const { selectGroup } = useSelectedGroup();
  const isReadOnly = useIsGroupReadOnly(group);
  const groupIndex = groups.indexOf(group);

  function moveGroup(newIndex: number) {
    const after_group_id = findPredecessor(groups, group, newIndex)?.id ?? null;
    // Until the user selects a group, the first one is shown, whichever that is.
    selectGroup(group.id);
    editWatchlists({ type: 'move_group', group_id: group.id, after_group_id });
  }

  return (
    <>
      {groups.length > 1 && !isReadOnly && (
        <FormField
          label={t('watchlist.group.position', { position: groupIndex + 1, total: groups.length })}
        >
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={ArrowLeft}
              label={t('watchlist.group.moveLeft')}
              isDisabled={groupIndex === 0}
              onPress={() => moveGroup(groupIndex - 1)}
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon={ArrowRight}
              label={t('watchlist.group.moveRight')}
              isDisabled={groupIndex === groups.length - 1}
              onPress={() => moveGroup(groupIndex + 1)}
              style={styles.button}
            />
          </View>
        </FormField>
      )}
      <Button
        variant="destructive"
        icon={Trash}
        label={t('watchlist.group.delete')}
        onPress={onDelete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
