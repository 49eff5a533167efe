import CalendarX from 'lucide-react-native/icons/calendar-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvents } from '../../api/useEvents';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { EmptyWatchlistState } from '../../components/EmptyWatchlistState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenList } from '../../components/ScreenList';
import { Toolbar } from '../../components/Toolbar';
import { formatDate } from '../../format/times';
import { useTaipeiDate } from '../../quotes/useTaipeiDate';
import { SPACING } from '../../theme/layout';
import { useWatchedSymbols } from '../../watchlists/useWatchlists';
import { EventRow } from './EventRow';
import { groupEventsByDate, TYPE_FILTERS, type TypeFilter } from './groupEvents';
import { getMonth } from './monthDates';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

interface Selection {
  /** Counts from the current month. */
  monthOffset: number;
  /** Absent until the user selects a day of that month. */
  date?: string;
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const today = useTaipeiDate();
  const watchedSymbols = useWatchedSymbols();
  const [type, setType] = useState<TypeFilter>('all');
  const [isWatchlistOnly, setIsWatchlistOnly] = useState(false);
  const [{ monthOffset, date }, setSelection] = useState<Selection>({ monthOffset: 0 });
  const selectDate = (newDate: string) => setSelection({ monthOffset, date: newDate });

  // The month is loaded whole, so that a filter applies at once and to any number of symbols.
  const month = getMonth(today, monthOffset);
  const eventsQuery = useEvents(month.firstDate, month.lastDate);
  const symbols = isWatchlistOnly ? new Set(watchedSymbols) : undefined;
  const eventsByDate = groupEventsByDate(eventsQuery.data?.items ?? [], type, symbols);

  const eventDates = [...eventsByDate.keys()];
  const selectedDate = date ?? (monthOffset === 0 ? today : (eventDates[0] ?? month.firstDate));
  const dayEvents = eventsByDate.get(selectedDate) ?? [];
  const nearestDate = eventDates.find((eventDate) => eventDate > selectedDate) ?? eventDates.at(-1);

  const header = (
    <View style={styles.header}>
      <Card isPadded={false}>
        <MonthHeader
          month={month}
          onStep={(monthCount) => setSelection({ monthOffset: monthOffset + monthCount })}
          onSelectToday={() => setSelection({ monthOffset: 0 })}
        />
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          getEventCount={(cellDate) => eventsByDate.get(cellDate)?.length ?? 0}
          onSelect={selectDate}
        />
      </Card>
      <View style={styles.dayHeader}>
        <View style={styles.dayHeading}>
          <AppText role="heading" variant="figure">
            {formatDate(selectedDate)}
          </AppText>
          {eventsQuery.data && (
            <AppText variant="caption" color="textHint">
              {t('calendar.eventCount', { count: dayEvents.length })}
            </AppText>
          )}
        </View>
        <Chip
          role="checkbox"
          icon={Star}
          label={t('calendar.watchlistOnly')}
          isSelected={isWatchlistOnly}
          selectedStyle="tinted"
          onPress={() => setIsWatchlistOnly(!isWatchlistOnly)}
        />
      </View>
    </View>
  );
  const emptyState =
    symbols?.size === 0 ? (
      <EmptyWatchlistState hint={t('calendar.emptyWatchlistHint')} />
    ) : (
      <EmptyDayState nearestDate={nearestDate} onSelect={selectDate} />
    );

  return (
    <>
      <Toolbar>
        <ChipGroup
          options={TYPE_FILTERS}
          selectedOption={type}
          getLabel={(option) => t(`calendar.types.${option}`)}
          onSelect={setType}
        />
      </Toolbar>
      <ScreenList
        data={dayEvents}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <EventRow event={item} heading="company" />}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryContent query={eventsQuery}>{() => emptyState}</QueryContent>}
      />
    </>
  );
}

interface EmptyDayStateProps {
  /** Another day of the month that has events. */
  nearestDate: string | undefined;
  onSelect: (date: string) => void;
}

function EmptyDayState({ nearestDate, onSelect }: EmptyDayStateProps) {
  const { t } = useTranslation();
  const label = t('calendar.goToDate', { date: formatDate(nearestDate) });
  return (
    <EmptyState
      icon={CalendarX}
      title={t('calendar.emptyDay')}
      hint={t('calendar.emptyDayHint')}
      action={nearestDate ? { label, onPress: () => onSelect(nearestDate) } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  dayHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dayHeading: { flex: 1 },
});
