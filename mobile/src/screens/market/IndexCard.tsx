import {
  BOARD_INDEX_SYMBOLS,
  BOARD_MARKETS,
  boardSchema,
  type Board,
} from '@hongpan/core/markets/marketSchemas';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PriceChart } from '../../components/priceChart/PriceChart';
import { QuoteHeadline } from '../../components/quotes/QuoteHeadline';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { PricedInstrument } from '../../format/prices';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { BreadthBar } from './BreadthBar';

export function IndexCard() {
  const { t } = useTranslation();
  const [board, setBoard] = useState<Board>('listed');
  const instrument = useMemo<PricedInstrument>(
    () => ({ symbol: BOARD_INDEX_SYMBOLS[board], kind: 'index', market: BOARD_MARKETS[board] }),
    [board],
  );
  useQuoteSubscription([instrument.symbol]);

  return (
    <Card isPadded={false}>
      <UnderlineTabs
        options={boardSchema.options}
        selectedOption={board}
        getLabel={(option) => t(`market.indexNames.${option}`)}
        onSelect={setBoard}
      />
      <View style={styles.content}>
        <QuoteHeadline instrument={instrument} />
        <PriceChart instrument={instrument} range="1D" plotHeight={130} />
        <BreadthBar board={board} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
