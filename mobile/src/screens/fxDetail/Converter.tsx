import { convertAmount, parseAmount } from '@hongpan/core/fx/conversion';
import { getCurrency } from '@hongpan/core/fx/currencies';
import { formatPairSymbol, invertPair, type CurrencyPair } from '@hongpan/core/fx/currencyPairs';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';
import { useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { MONO_FONT } from '../../theme/typography';
import { CurrencyPicker } from './CurrencyPicker';
import { formatConvertedAmount } from './formatConvertedAmount';

/** Converts at the live rate. Changing a currency changes the pair of the whole screen. */
export function Converter({ pair }: { pair: CurrencyPair }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [amountText, setAmountText] = useState('1,000');
  const amount = parseAmount(amountText);

  function showPair(newPair: CurrencyPair) {
    navigation.setParams({ symbol: formatPairSymbol(newPair) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.sides}>
          <View style={styles.row}>
            <CurrencyPicker pair={pair} side="base" onChange={showPair} />
            <AppTextInput
              aria-label={t('fx.amount', { code: pair.base })}
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              placeholder="0"
              value={amountText}
              onChangeText={setAmountText}
              style={[styles.amount, styles.input]}
            />
          </View>
          <View style={styles.row}>
            <CurrencyPicker pair={pair} side="counter" onChange={showPair} />
            <ConvertedAmount pair={pair} amount={amount} />
          </View>
        </View>
        <IconButton
          icon={ArrowUpDown}
          label={t('fx.swap')}
          onPress={() => showPair(invertPair(pair))}
        />
      </View>
      {amount === null && amountText.trim() !== '' ? (
        <ErrorText message={t('fx.amountError')} />
      ) : (
        <AppText variant="caption" color="textHint">
          {t('fx.note')}
        </AppText>
      )}
    </Card>
  );
}

function ConvertedAmount({ pair, amount }: { pair: CurrencyPair; amount: number | null }) {
  const quote = useQuote(formatPairSymbol(pair));
  const color = useLiveColor(null);
  const convertedAmount = quote && amount !== null ? convertAmount(amount, quote.last) : null;

  return (
    <AppText
      testID="converted-amount"
      selectable
      variant="figureHeading"
      color={color}
      style={styles.amount}
    >
      {formatConvertedAmount(convertedAmount, getCurrency(pair.counter))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sides: { flex: 1, gap: SPACING.sm },
  amount: { flex: 1, minWidth: 0, paddingRight: SPACING.md, textAlign: 'right' },
  input: { fontFamily: MONO_FONT, fontSize: 20 },
});
