import { formatIsoDate } from '@hongpan/core/dates/calendarDates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import { Platform, StyleSheet } from 'react-native';
import { formatDate } from '../format/times';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';

/** Dates are `YYYY-MM-DD`. */
export interface DateInputProps {
  label: string;
  date: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/** The phone's own date picker. Both conversions use the device's zone, so the day never shifts. */
export function SystemDateInput({ label, date, maxDate, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const pickerProps = {
    value: DateTime.fromISO(date).toJSDate(),
    maximumDate: DateTime.fromISO(maxDate).endOf('day').toJSDate(),
    onValueChange: (_event: unknown, value: Date) =>
      onChange(formatIsoDate(DateTime.fromJSDate(value))),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon={Calendar}
        label={formatDate(date)}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
        style={styles.picker}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      locale={language}
      themeVariant={scheme}
      accentColor={colors.selection}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
