import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { QuoteSummary } from '../../components/quotes/QuoteSummary';
import { Touchable } from '../../components/Touchable';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useInstrument } from '../../quotes/quoteHooks';
import { useSymbolName } from '../../quotes/useSymbolName';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { useRemoveWithUndo } from '../../watchlists/useRemoveWithUndo';
import { CustomColumnCells, type CustomColumns } from './columns/CustomColumnCells';

export const DRAG_DELAY_MS = 300;

interface WatchlistRowProps {
  groupId: string;
  symbol: string;
  /** Without keys, the row shows the default columns. */
  customColumns: CustomColumns;
  /** Moves the row by `offset` rows, for a user who cannot drag. */
  onMove: (offset: number) => void;
}

/** A tap opens the instrument, and a swipe to the left removes it. */
export function WatchlistRow({ groupId, symbol, customColumns, onMove }: WatchlistRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const instrument = useInstrument(symbol);
  const name = useSymbolName(symbol);
  const openInstrument = useOpenInstrument();
  const removeWithUndo = useRemoveWithUndo();
  const hasCustomColumns = customColumns.keys.length > 0;
  // The release that ends a swipe or a drag must not count as a tap.
  const isTapRef = useRef(true);
  const allowTap = () => (isTapRef.current = true);
  const cancelTap = () => (isTapRef.current = false);

  function removeItem() {
    removeWithUndo(
      { type: 'remove_item', group_id: groupId, symbol },
      t('watchlist.removed', { name }),
    );
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'remove') removeItem();
    if (actionName === 'moveUp') onMove(-1);
    if (actionName === 'moveDown') onMove(1);
  }

  return (
    <Swipeable
      rightThreshold={96}
      renderRightActions={() => (
        <View aria-hidden style={styles.removeAction}>
          <Icon icon={Trash} color="onPrimary" />
          <AppText variant="label" color="onPrimary">
            {t('watchlist.remove')}
          </AppText>
        </View>
      )}
      onSwipeableOpenStartDrag={cancelTap}
      onSwipeableClose={allowTap}
      onSwipeableWillOpen={removeItem}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        delayLongPress={DRAG_DELAY_MS}
        onPressIn={allowTap}
        onLongPress={cancelTap}
        onPress={() => isTapRef.current && openInstrument(symbol)}
        accessibilityActions={[
          { name: 'remove', label: t('watchlist.remove') },
          { name: 'moveUp', label: t('watchlist.moveUp') },
          { name: 'moveDown', label: t('watchlist.moveDown') },
        ]}
        onAccessibilityAction={runAccessibilityAction}
      >
        {instrument && !hasCustomColumns && <QuoteSummary instrument={instrument} />}
        {instrument && hasCustomColumns && (
          <CustomColumnCells instrument={instrument} {...customColumns} />
        )}
        {!instrument && (
          <View style={styles.unknownInstrument}>
            <AppText variant="figureStrong">{symbol}</AppText>
            <AppText variant="caption" color="textHint">
              {t('quote.noQuote')}
            </AppText>
          </View>
        )}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    // The sortable grid lets rows overlap by up to 1 px, which would hide a bottom border.
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  removeAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.error,
  },
  unknownInstrument: { justifyContent: 'center', minHeight: 56, paddingHorizontal: SPACING.lg },
}));
