import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { findGroup, findItem } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { GroupPickerSheet } from './GroupPickerSheet';
import { useToggleWatch } from './useToggleWatch';
import { useWatchGroups } from './useWatchlists';

interface WatchButtonProps {
  instrument: Instrument;
  variant: 'icon' | 'chip';
  /** The group to add to. Without it, a user who has several groups picks one. */
  groupId?: string;
}

/** Adds an instrument to the watchlist, or removes it. */
export function WatchButton({ instrument, variant, groupId }: WatchButtonProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const toggleWatch = useToggleWatch(instrument);
  const allGroups = useWatchGroups();

  const { symbol } = instrument;
  const targetGroup = findGroup(allGroups, groupId ?? null);
  const groups = targetGroup ? [targetGroup] : allGroups;
  const isWatched = groups.some((group) => findItem(group, symbol));
  const buttonProps = {
    icon: isWatched ? Check : Plus,
    isSelected: isWatched,
    onPress: () => (groups.length > 1 ? setIsPickerOpen(true) : toggleWatch(groups[0])),
  };

  function pickGroup(group: WatchGroup) {
    setIsPickerOpen(false);
    toggleWatch(group);
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          {...buttonProps}
          label={t(isWatched ? 'watchlist.removeSymbol' : 'watchlist.addSymbol', { symbol })}
        />
      ) : (
        <Chip
          {...buttonProps}
          selectedStyle="tinted"
          label={t(isWatched ? 'watchlist.watching' : 'watchlist.watch')}
        />
      )}
      {isPickerOpen && (
        <GroupPickerSheet
          symbol={symbol}
          onPick={pickGroup}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
