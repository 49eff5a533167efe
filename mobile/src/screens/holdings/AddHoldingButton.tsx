import { listHoldings } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/routes';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { useIsGroupReadOnly, useWatchGroups } from '../../watchlists/useWatchlists';
import { TradeSheet } from './TradeSheet';

interface AddHoldingButtonProps {
  group: WatchGroup;
  /** Restricts the form to one of the group's symbols. */
  symbol?: string;
  variant?: 'primary' | 'secondary';
  onSaved?: (symbol: string) => void;
}

/** Opens the form of a new holding. A limit opens the Paywall instead, before anything is typed. */
export function AddHoldingButton({ group, symbol, variant, onSaved }: AddHoldingButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openPaywall = useOpenPaywall();
  const groups = useWatchGroups();
  const { limits } = useEntitlement();
  const isReadOnly = useIsGroupReadOnly(group);
  const instrumentsBySymbol = useQuoteStore((state) => state.instruments);
  const [initialSymbol, setInitialSymbol] = useState<string | null>(null);

  // An index cannot be bought.
  const instruments = group.items
    .filter((item) => symbol === undefined || item.symbol === symbol)
    .flatMap((item) => instrumentsBySymbol[item.symbol] ?? [])
    .filter((instrument) => instrument.kind !== 'index');

  function startAdding() {
    if (isReadOnly) openPaywall('read_only');
    else if (listHoldings(groups).length >= limits.maxHoldingCount) openPaywall('holding_limit');
    else if (instruments[0]) setInitialSymbol(instruments[0].symbol);
    else navigation.navigate('Search', { groupId: group.id });
  }

  return (
    <>
      <Button variant={variant} icon={Plus} label={t('holdings.add')} onPress={startAdding} />
      {initialSymbol !== null && (
        <TradeSheet
          side="buy"
          groupId={group.id}
          initialSymbol={initialSymbol}
          instruments={instruments}
          onSaved={onSaved}
          onClose={() => setInitialSymbol(null)}
        />
      )}
    </>
  );
}
