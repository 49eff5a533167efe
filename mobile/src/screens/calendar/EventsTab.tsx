import { addToDate } from '@hongpan/core/dates/calendarDates';
import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../api/useEvents';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { useTaipeiDate } from '../../quotes/useTaipeiDate';
import { EventRow } from './EventRow';

/** The events tab of Stock detail. */
export function EventsTab({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const today = useTaipeiDate();
  const eventsQuery = useEvents(
    addToDate(today, { years: -1 }),
    addToDate(today, { years: 1 }),
    instrument.symbol,
  );

  return (
    <QueryContent query={eventsQuery}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={CalendarX}
            title={t('calendar.noEvents')}
            hint={t('calendar.noEventsHint')}
          />
        ) : (
          <>
            <EventSection
              title={t('calendar.upcoming')}
              events={items.filter((event) => event.date >= today)}
            />
            <EventSection
              title={t('calendar.past')}
              events={items.filter((event) => event.date < today).reverse()}
            />
          </>
        )
      }
    </QueryContent>
  );
}

function EventSection({ title, events }: { title: string; events: MarketEvent[] }) {
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <Card isPadded={false}>
        <DividedRows
          items={events}
          getKey={(event) => event.id}
          renderRow={(event) => <EventRow event={event} heading="date" />}
        />
      </Card>
    </Section>
  );
}
