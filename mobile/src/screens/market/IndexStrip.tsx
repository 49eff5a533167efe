import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getDisplayName } from '../../format/names';
import { formatSignedPercent } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import {
  useInstrument,
  useLiveColor,
  useQuote,
  useQuoteSubscription,
} from '../../quotes/quoteHooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

const STRIP_SYMBOLS = ['^DJI', '^IXIC', '^SOX', '^N225', '^HSI', 'USDTWD'];

/** A thin row of the world's indices. One without a quote is left out. */
export function IndexStrip() {
  const styles = useStyles();
  useQuoteSubscription(STRIP_SYMBOLS);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {STRIP_SYMBOLS.map((symbol) => (
        <StripItem key={symbol} symbol={symbol} />
      ))}
    </ScrollView>
  );
}

function StripItem({ symbol }: { symbol: string }) {
  const styles = useStyles();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const instrument = useInstrument(symbol);
  const quote = useQuote(symbol);
  const color = useLiveColor(quote?.change, symbol);
  if (!instrument || !quote) return null;

  return (
    <Touchable onPress={() => openInstrument(symbol)} style={styles.item}>
      <AppText variant="caption" color="textSecondary">
        {getDisplayName(instrument, language)}
      </AppText>
      <AppText variant="figureCaption" color={color}>
        {`${formatPrice(quote.last, instrument)} ${formatSignedPercent(quote.change_pct)}`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { paddingHorizontal: SPACING.xs },
  item: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
}));
