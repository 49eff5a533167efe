import { calculateProfit, type Position } from '@hongpan/core/portfolio/position';
import type { PurchasePart } from '@hongpan/core/portfolio/shareLedger';
import type Big from 'big.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatProfit, formatProfitPercent } from '../../format/money';
import { useInstrument, useLiveColor } from '../../quotes/quoteHooks';
import { useSharePrice } from './useSharePrice';

interface ProfitFiguresProps {
  symbol: string;
  profit: Big | undefined;
  cost: Big;
  variant?: 'figure' | 'figureStrong';
}

/** A profit in the instrument's currency, over its percentage. */
export function ProfitFigures({ symbol, profit, cost, variant = 'figure' }: ProfitFiguresProps) {
  const instrument = useInstrument(symbol);
  const color = useLiveColor(profit?.toNumber());
  return (
    <View style={styles.column}>
      <AppText variant={variant} color={color}>
        {formatProfit(profit, instrument?.currency)}
      </AppText>
      <AppText variant="figureCaption" color={color}>
        {formatProfitPercent(profit, cost)}
      </AppText>
    </View>
  );
}

/** The unrealized profit of `position`, or of one `balance` of it, at the last price. */
export function LiveProfit({ position, balance }: { position: Position; balance?: PurchasePart }) {
  const price = useSharePrice(position);
  const heldPart = balance ?? position;
  return (
    <ProfitFigures
      symbol={position.symbol}
      profit={price && calculateProfit(heldPart, price)}
      cost={heldPart.cost}
      variant={balance ? 'figure' : 'figureStrong'}
    />
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
