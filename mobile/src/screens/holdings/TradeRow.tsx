import type { Position } from '@hongpan/core/portfolio/position';
import type { PurchasePart } from '@hongpan/core/portfolio/shareLedger';
import type { Trade } from '@hongpan/core/watchlists/trades';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { WarningText } from '../../components/WarningText';
import { formatExactAmount } from '../../format/money';
import { formatDate } from '../../format/times';
import { SPACING } from '../../theme/layout';
import { formatTrade } from './formatTrade';
import { LiveProfit, ProfitFigures } from './ProfitFigures';

interface TradeRowProps {
  trade: Trade;
  /** Null while the corporate actions are unknown. */
  position: Position | null;
  onPress: () => void;
}

/** Returns null if the purchase still has the shares that were typed. */
function describeBalance({ purchase, shares, isAdjusted }: PurchasePart, t: TFunction) {
  if (shares.eq(0)) return t('holdings.soldOut');
  if (!isAdjusted && shares.eq(purchase.shares)) return null;
  return t(isAdjusted ? 'holdings.adjustedShares' : 'holdings.remainingShares', {
    shares: formatExactAmount(shares),
  });
}

/** A purchase with its unrealized profit, or a sale with its realized profit. */
export function TradeRow({ trade, position, onPress }: TradeRowProps) {
  const { t } = useTranslation();
  const balance = position?.balances.find(({ purchase }) => purchase.id === trade.id);
  const realizedSale = position?.sales.find(({ sale }) => sale.id === trade.id);
  const balanceText = balance && describeBalance(balance, t);

  return (
    <Touchable accessibilityHint={t('holdings.editHint')} onPress={onPress} style={styles.row}>
      <View style={styles.figures}>
        <Tag
          label={t(`holdings.sides.${trade.side}`)}
          color={trade.side === 'sell' ? 'selection' : undefined}
        />
        <View style={styles.trade}>
          <AppText variant="figure">{formatTrade(trade, t)}</AppText>
          <AppText variant="figureCaption" color="textHint">
            {formatDate(trade.date)}
          </AppText>
        </View>
        {position && balance?.cost.gt(0) && <LiveProfit position={position} balance={balance} />}
        {position && realizedSale?.cost.gt(0) && (
          <ProfitFigures symbol={position.symbol} {...realizedSale} />
        )}
      </View>
      {balanceText && (
        <AppText variant="caption" color="textSecondary">
          {balanceText}
        </AppText>
      )}
      {realizedSale?.excessShares.gt(0) && (
        <WarningText
          message={t('holdings.oversold', { shares: formatExactAmount(realizedSale.excessShares) })}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  trade: { flex: 1 },
});
