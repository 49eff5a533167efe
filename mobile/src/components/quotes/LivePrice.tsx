import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { useQuoteColor } from '../../quotes/quoteHooks';
import { isAtDailyLimit } from '../../quotes/quoteStatus';
import { RADIUS, SPACING } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';

interface LivePriceProps {
  instrument: PricedInstrument;
  quote: Quote | undefined;
  variant: TextVariant;
}

/** The last price. It flashes when it changes, and is filled at a daily limit. */
export function LivePrice({ instrument, quote, variant }: LivePriceProps) {
  const { colors } = useTheme();
  const color = useQuoteColor(instrument, quote);
  const flashStyle = useFlashStyle(instrument.symbol, quote?.last);
  const isFilled = quote !== undefined && isAtDailyLimit(quote);
  const fillStyle = { backgroundColor: colors[color] };

  return (
    <View style={[styles.container, isFilled && fillStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle, flashStyle]} />
      <AppText
        testID={`price-${instrument.symbol}`}
        variant={variant}
        color={isFilled ? 'onPrimary' : color}
      >
        {formatPrice(quote?.last, instrument)}
      </AppText>
    </View>
  );
}

function useFlashStyle(symbol: string, price: number | undefined) {
  const opacity = useSharedValue(0);
  const previous = useRef({ symbol, price });

  useEffect(() => {
    // A list recycles its rows, so a new price under a new symbol is not a tick.
    const previousPrice = previous.current.symbol === symbol ? previous.current.price : undefined;
    previous.current = { symbol, price };
    if (previousPrice === undefined || previousPrice === price) return;
    opacity.set(
      withSequence(withTiming(0.25, { duration: 120 }), withTiming(0, { duration: 300 })),
    );
  }, [symbol, price, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

const styles = StyleSheet.create({
  container: {
    overflow: 'hidden',
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
