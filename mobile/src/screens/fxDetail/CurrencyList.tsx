import type { Currency } from '@hongpan/core/fx/fxSchemas';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useCurrencies } from '../../api/useCurrencies';
import { AppText } from '../../components/AppText';
import { DividedRows } from '../../components/DividedRows';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { Touchable } from '../../components/Touchable';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList(props: CurrencyListProps) {
  const currenciesQuery = useCurrencies();
  return (
    <QueryContent query={currenciesQuery}>
      {({ items }) => (
        <View role="radiogroup">
          <DividedRows
            items={items}
            getKey={(currency) => currency.code}
            renderRow={(currency) => <CurrencyRow currency={currency} {...props} />}
          />
        </View>
      )}
    </QueryContent>
  );
}

function CurrencyRow({
  currency,
  selectedCode,
  onSelect,
}: CurrencyListProps & { currency: Currency }) {
  const language = useLanguage();
  const isSelected = currency.code === selectedCode;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(currency.code)}
      style={styles.row}
    >
      <AppText variant="figureStrong">{currency.code}</AppText>
      <AppText color="textSecondary" style={styles.name}>
        {getDisplayName(currency, language)}
      </AppText>
      {isSelected && <Icon icon={Check} color="selection" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48 },
  name: { flex: 1 },
});
