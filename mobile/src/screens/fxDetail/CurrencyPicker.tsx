import { replaceCurrency, type CurrencyPair } from '@hongpan/core/fx/currencyPairs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { CurrencyList } from './CurrencyList';

interface CurrencyPickerProps {
  pair: CurrencyPair;
  side: keyof CurrencyPair;
  onChange: (pair: CurrencyPair) => void;
}

/** Shows one currency of a pair, and opens a sheet that replaces it. */
export function CurrencyPicker({ pair, side, onChange }: CurrencyPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`fx.sides.${side}`);

  function selectCurrency(code: string) {
    setIsOpen(false);
    onChange(replaceCurrency(pair, side, code));
  }

  return (
    <>
      <Touchable
        aria-label={`${title} ${pair[side]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="figureStrong">{pair[side]}</AppText>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <CurrencyList selectedCode={pair[side]} onSelect={selectCurrency} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
