import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SymbolPickerSheet } from '../../components/SymbolPickerSheet';
import { Touchable } from '../../components/Touchable';
import { useSymbolName } from '../../quotes/useSymbolName';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

interface StockSelectorProps {
  symbol: string | undefined;
  /** The other side's symbol, which cannot be chosen. */
  otherSymbol: string | undefined;
  onSelect: (symbol: string) => void;
}

export function StockSelector({ symbol = '', otherSymbol, onSelect }: StockSelectorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = useSymbolName(symbol);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('compare.choose')}
        onPress={() => setIsPicking(true)}
        style={styles.selector}
      >
        <View style={styles.names}>
          {symbol ? (
            <>
              <AppText variant="subheading" numberOfLines={1}>
                {name}
              </AppText>
              <AppText variant="figureCaption" color="textSecondary">
                {symbol}
              </AppText>
            </>
          ) : (
            <AppText variant="label" color="selection">
              {t('compare.choose')}
            </AppText>
          )}
        </View>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isPicking && (
        <SymbolPickerSheet
          title={t('compare.choose')}
          filter={(instrument) => instrument.symbol !== otherSymbol}
          onClose={() => setIsPicking(false)}
          onSelect={(instrument) => {
            setIsPicking(false);
            onSelect(instrument.symbol);
          }}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  names: { flex: 1 },
}));
