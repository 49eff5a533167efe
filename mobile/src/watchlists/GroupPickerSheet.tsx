import { findItem } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '../billing/useEntitlement';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DividedRows } from '../components/DividedRows';
import { Icon } from '../components/Icon';
import { Sheet } from '../components/Sheet';
import { Tag } from '../components/Tag';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme/layout';
import { useIsGroupReadOnly, useWatchGroups } from './useWatchlists';

interface GroupChoiceProps {
  symbol: string;
  onPick: (group: WatchGroup) => void;
}

export function GroupPickerSheet({
  symbol,
  onPick,
  onClose,
}: GroupChoiceProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const groups = useWatchGroups();

  return (
    <Sheet title={t('watchlist.pickGroup', { symbol })} onClose={onClose}>
      <Card isPadded={false}>
        <DividedRows
          items={groups}
          getKey={(group) => group.id}
          renderRow={(group) => <GroupChoice group={group} symbol={symbol} onPick={onPick} />}
        />
      </Card>
    </Sheet>
  );
}

function GroupChoice({ group, symbol, onPick }: GroupChoiceProps & { group: WatchGroup }) {
  const { t } = useTranslation();
  const { limits } = useEntitlement();
  const isReadOnly = useIsGroupReadOnly(group);
  const hasSymbol = findItem(group, symbol) !== undefined;

  return (
    <Touchable
      role="checkbox"
      aria-checked={hasSymbol}
      onPress={() => onPick(group)}
      style={styles.row}
    >
      <Icon
        icon={hasSymbol ? SquareCheck : Square}
        color={hasSymbol ? 'selection' : 'textHint'}
        size={20}
      />
      <AppText variant="subheading" numberOfLines={1} style={styles.name}>
        {group.name}
      </AppText>
      {isReadOnly && <Tag label={t('watchlist.readOnly')} />}
      <AppText variant="figureCaption" color="textHint">
        {`${group.items.length}/${limits.maxItemsPerGroup}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  name: { flex: 1 },
});
