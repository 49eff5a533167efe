import type { Holding } from '@hongpan/core/watchlists/watchlistSchemas';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format/times';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { formatTypedAmount } from './formatHoldings';
import { HoldingSheet } from './HoldingSheet';
import { LiveProfit } from './LiveProfit';

interface HoldingRowProps {
  groupId: string;
  symbol: string;
  holding: Holding;
}

/** One purchase. A tap edits it. */
export function HoldingRow({ groupId, symbol, holding }: HoldingRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('holdings.editHint')}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <Icon icon={Pencil} color="textHint" size={14} />
        <View style={styles.purchase}>
          <AppText variant="figure">
            {t('holdings.purchase', {
              shares: formatTypedAmount(holding.shares),
              price: formatTypedAmount(holding.cost_price),
            })}
          </AppText>
          <AppText variant="figureCaption" color="textHint">
            {formatDate(holding.bought_on)}
          </AppText>
        </View>
        <LiveProfit symbol={symbol} holdings={[holding]} variant="figure" />
      </Touchable>
      {isEditing && (
        <HoldingSheet
          groupId={groupId}
          initialSymbol={symbol}
          holding={holding}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  purchase: { flex: 1 },
}));
