import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { getSectorNames } from '@hongpan/core/markets/sectors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { Tag } from '../Tag';
import { QuoteHeadline } from './QuoteHeadline';

export function InstrumentHeader({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View style={styles.header}>
      <View style={styles.nameLine}>
        <AppText role="heading" variant="heading" style={styles.name}>
          {getDisplayName(instrument, language)}
        </AppText>
        <Tag label={t(`quote.markets.${instrument.market}`)} />
        {instrument.sector !== null && (
          <Tag label={getDisplayName(getSectorNames(instrument.sector), language)} />
        )}
      </View>
      <QuoteHeadline instrument={instrument} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
