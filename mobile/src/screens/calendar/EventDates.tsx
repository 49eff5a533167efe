import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatDate } from '../../format/times';

/** The dates of an event, in the order in which they occur. */
export function EventDates({ event }: { event: MarketEvent }) {
  const { t } = useTranslation();
  const isExDate = event.type === 'ex_dividend' || event.type === 'ex_rights';

  return (
    <>
      {isExDate && (
        <KeyValueRow label={t('calendar.lastBuyDate')} value={formatDate(event.last_buy_date)} />
      )}
      {event.type === 'underwriting' && (
        <>
          <KeyValueRow
            label={t('calendar.subscriptionStart')}
            value={formatDate(event.subscription_starts_on)}
          />
          <KeyValueRow
            label={t('calendar.subscriptionEnd')}
            value={formatDate(event.subscription_ends_on)}
          />
        </>
      )}
      <KeyValueRow label={t(`calendar.dateLabels.${event.type}`)} value={formatDate(event.date)} />
      {event.type === 'ex_dividend' && (
        <KeyValueRow label={t('calendar.paymentDate')} value={formatDate(event.payment_date)} />
      )}
      {isExDate && (
        <AppText variant="caption" color="textSecondary">
          {t('calendar.lastBuyHint', { date: formatDate(event.last_buy_date) })}
        </AppText>
      )}
    </>
  );
}
