import type { DataDates } from '@hongpan/core/research/indicatorSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../format/times';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

const DATE_LABELS = [
  ['close_date', 'close'],
  ['statement_quarter', 'statements'],
  ['revenue_month', 'revenue'],
  ['chip_flow_date', 'chipFlow'],
  ['foreign_holding_date', 'foreignHolding'],
  ['margin_date', 'margin'],
] as const;

/** The records behind EPS, book value and their price ratios. */
export const PRICE_RATIO_DATES = ['close_date', 'statement_quarter'] as const;

interface DataDatesNoteProps {
  dates: DataDates;
  /** Defaults to all. */
  fields?: readonly (keyof DataDates)[];
  prefix?: string;
}

/** Says how recent the records behind a screen's figures are. */
export function DataDatesNote({ dates, fields, prefix }: DataDatesNoteProps) {
  const { t } = useTranslation();
  const labels = DATE_LABELS.filter(([field]) => dates[field] && (fields?.includes(field) ?? true));
  const parts = labels.map(([field, label]) =>
    t(`research.dates.${label}`, { date: formatDate(dates[field]) }),
  );
  if (parts.length === 0) return null;

  return (
    <View accessible testID="data-dates" style={styles.parts}>
      {(prefix ? [prefix, ...parts] : parts).map((part) => (
        <AppText key={part} variant="caption" color="textHint">
          {part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
