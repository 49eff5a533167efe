import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { formatSignedPercent } from '../../format/numbers';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useLiveColor, useQuote, useQuoteSubscription } from '../../quotes/quoteHooks';
import { useSymbolName } from '../../quotes/useSymbolName';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { useShowToast } from '../../toasts/useShowToast';

/** The live changes of an article's instruments, and a button that opens `url` in the browser. */
export function ArticleFooter({ symbols, url }: { symbols: string[]; url: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const showToast = useShowToast();
  useQuoteSubscription(symbols);

  function openInBrowser() {
    Linking.openURL(url).catch(() => showToast({ message: t('news.browserError') }));
  }

  return (
    <View style={[styles.footer, { paddingBottom: SPACING.sm + insets.bottom }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.links}
      >
        {symbols.map((symbol) => (
          <InstrumentLink key={symbol} symbol={symbol} />
        ))}
      </ScrollView>
      <IconButton icon={ExternalLink} label={t('news.openInBrowser')} onPress={openInBrowser} />
    </View>
  );
}

function InstrumentLink({ symbol }: { symbol: string }) {
  const styles = useStyles();
  const openInstrument = useOpenInstrument();
  const name = useSymbolName(symbol);
  const changePct = useQuote(symbol)?.change_pct;
  const color = useLiveColor(changePct, symbol);

  return (
    <Touchable onPress={() => openInstrument(symbol)} style={styles.link}>
      <AppText variant="label">{name}</AppText>
      <AppText variant="figure" color={color}>
        {formatSignedPercent(changePct)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  links: { gap: SPACING.sm, paddingLeft: SPACING.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
}));
