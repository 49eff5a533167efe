import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../format/names';
import { useLanguage } from '../i18n/useLanguage';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

interface InstrumentRowProps {
  instrument: Instrument;
  onPress: () => void;
  /** A second control at the end of the row. */
  accessory?: ReactNode;
}

/** An instrument's name, symbol and type, without a price. */
export function InstrumentRow({ instrument, onPress, accessory }: InstrumentRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View style={styles.row}>
      <Touchable testID={`instrument-${instrument.symbol}`} onPress={onPress} style={styles.target}>
        <View style={styles.names}>
          <AppText variant="subheading" numberOfLines={2}>
            {getDisplayName(instrument, language)}
          </AppText>
          <AppText variant="figureCaption" color="textSecondary">
            {instrument.symbol}
          </AppText>
        </View>
        <Tag label={t(`quote.kinds.${instrument.kind}`)} />
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 56 },
  names: { flex: 1, paddingVertical: SPACING.xs },
});
