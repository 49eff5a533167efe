import { listTrades, type Trade, type TradeSide } from '@hongpan/core/watchlists/trades';
import type { WatchGroup, WatchItem } from '@hongpan/core/watchlists/watchlistSchemas';
import Minus from 'lucide-react-native/icons/minus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { Button } from '../../components/Button';
import { ListSection } from '../../components/ListSection';
import { ScreenList } from '../../components/ScreenList';
import { TableHeader } from '../../components/TableHeader';
import { usePositions } from '../../portfolio/usePositions';
import { SPACING } from '../../theme/layout';
import { useIsGroupReadOnly } from '../../watchlists/useWatchlists';
import { AddHoldingButton } from './AddHoldingButton';
import { PositionCard } from './PositionCard';
import { TradeRow } from './TradeRow';
import { TradeSheet } from './TradeSheet';

/** One item's position over its trades, newest first. A tap on a trade edits it. */
export function TradeList({ group, item }: { group: WatchGroup; item: WatchItem }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isReadOnly = useIsGroupReadOnly(group);
  const [form, setForm] = useState<{ side: TradeSide; trade?: Trade } | null>(null);
  const { symbol } = item;
  const items = useMemo(() => [item], [item]);
  const position = usePositions(items).get(symbol) ?? null;

  function startSelling() {
    if (isReadOnly) openPaywall('read_only');
    else setForm({ side: 'sell' });
  }

  return (
    <>
      <ScreenList
        data={listTrades(item).reverse()}
        keyExtractor={(trade) => trade.id}
        renderItem={({ item: trade }) => (
          <TradeRow
            trade={trade}
            position={position}
            onPress={() => setForm({ side: trade.side, trade })}
          />
        )}
        ListHeaderComponent={
          <>
            <ListSection>
              <PositionCard symbol={symbol} position={position} />
              <View style={styles.buttons}>
                <View style={styles.button}>
                  <AddHoldingButton group={group} symbol={symbol} variant="secondary" />
                </View>
                <View style={styles.button}>
                  <Button
                    variant="secondary"
                    icon={Minus}
                    label={t('holdings.recordSale')}
                    onPress={startSelling}
                  />
                </View>
              </View>
            </ListSection>
            <TableHeader columns={[{ label: t('holdings.caption') }]} />
          </>
        }
      />
      {form && (
        <TradeSheet
          {...form}
          groupId={group.id}
          initialSymbol={symbol}
          onClose={() => setForm(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
