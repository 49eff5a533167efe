import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../api/useEvents';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useInstrument, useQuoteSubscription } from '../../quotes/quoteHooks';
import { EventDates } from './EventDates';
import { EventTerms } from './EventTerms';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const { symbol, type, date } = route.params;
  const eventsQuery = useEvents(date, date, symbol);
  useQuoteSubscription([symbol]);

  return (
    <QueryContent query={eventsQuery}>
      {({ items }) => {
        const event = items.find((item) => item.type === type);
        return event ? (
          <EventContent event={event} />
        ) : (
          <EmptyState
            icon={CalendarX}
            title={t('calendar.missingEvent')}
            hint={t('calendar.missingEventHint')}
            action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          />
        );
      }}
    </QueryContent>
  );
}

function EventContent({ event }: { event: MarketEvent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const instrument = useInstrument(event.symbol);

  return (
    <ScreenScrollView>
      <AppText role="heading" variant="title">
        {getDisplayName(event, language)}
      </AppText>
      <Section title={t('calendar.dates')}>
        <Card>
          <EventDates event={event} />
        </Card>
      </Section>
      <Section title={t('calendar.terms')}>
        <Card>
          <EventTerms event={event} />
        </Card>
      </Section>
      {instrument && (
        <Section title={t('calendar.quote')}>
          <Card isPadded={false}>
            <QuoteRow instrument={instrument} />
          </Card>
        </Section>
      )}
    </ScreenScrollView>
  );
}
