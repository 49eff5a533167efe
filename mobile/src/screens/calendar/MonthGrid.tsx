import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format/times';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import type { Month } from './monthDates';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MAX_MARKER_COUNT = 3;
const MARKER_SIZE = 5;

interface MonthGridProps {
  month: Month;
  today: string;
  selectedDate: string;
  getEventCount: (date: string) => number;
  onSelect: (date: string) => void;
}

export function MonthGrid({ month, today, selectedDate, getEventCount, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" color="textHint" style={styles.weekday}>
            {t(`calendar.weekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
      {month.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date !== null && (
                <DayCell
                  date={date}
                  eventCount={getEventCount(date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  date: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, eventCount, isToday, isSelected, onPress }: DayCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasEvents = eventCount > 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date)} · ${t('calendar.eventCount', { count: eventCount })}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText variant="figure" color={hasEvents || isSelected ? 'textPrimary' : 'textHint'}>
        {Number(date.slice(-2))}
      </AppText>
      <View style={styles.markers}>
        {Array.from({ length: Math.min(eventCount, MAX_MARKER_COUNT) }, (_, markerIndex) => (
          <View key={markerIndex} style={styles.marker} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
  column: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.outline, backgroundColor: colors.inputBackground },
  selectedDay: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  markers: { flexDirection: 'row', gap: 2, height: MARKER_SIZE },
  marker: { width: MARKER_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.selection },
}));
