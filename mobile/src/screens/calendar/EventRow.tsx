import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { getDisplayName } from '../../format/names';
import { formatDate } from '../../format/times';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { summarizeEvent } from './formatEvents';

interface EventRowProps {
  event: MarketEvent;
  /** A day's list leads with the company, and a company's list with the date. */
  heading: 'company' | 'date';
}

export function EventRow({ event, heading }: EventRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { symbol, type, date } = event;

  return (
    <Touchable
      testID="event-row"
      onPress={() => navigation.push('EventDetail', { symbol, type, date })}
      style={styles.row}
    >
      <View style={styles.line}>
        {heading === 'company' ? (
          <AppText variant="subheading" numberOfLines={1} style={styles.text}>
            {getDisplayName(event, language)}
          </AppText>
        ) : (
          <AppText variant="figureStrong" style={styles.text}>
            {formatDate(date)}
          </AppText>
        )}
        <Tag label={t(`calendar.types.${type}`)} />
      </View>
      <View style={styles.line}>
        {heading === 'company' && (
          <AppText variant="figureCaption" color="textHint">
            {symbol}
          </AppText>
        )}
        <AppText color="textSecondary" numberOfLines={2} style={styles.text}>
          {summarizeEvent(event, t)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  text: { flex: 1 },
});
