import type { MarketEvent } from '@hongpan/core/events/eventSchemas';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatNumber, formatPercent, MISSING_VALUE } from '../../format/numbers';
import {
  formatAmount,
  formatNewShares,
  scaleToThousandShares,
  translateDetail,
} from './formatEvents';

/** The amounts of an event, or the subject and venue of a meeting. */
export function EventTerms({ event }: { event: MarketEvent }) {
  const { t } = useTranslation();
  const renderAmount = (label: string, amount: number | null) => (
    <KeyValueRow label={label} value={formatAmount(amount, event.currency)} />
  );
  const renderText = (label: string, text: string | null) => (
    <KeyValueRow variant="body" label={label} value={text ?? MISSING_VALUE} />
  );

  switch (event.type) {
    case 'ex_dividend':
      return (
        <>
          {renderAmount(t('calendar.cashPerShare'), event.cash_dividend)}
          {renderAmount(t('calendar.cashPerThousand'), scaleToThousandShares(event.cash_dividend))}
          {event.reference_price !== null &&
            renderAmount(t('calendar.referencePrice'), event.reference_price)}
        </>
      );
    case 'ex_rights':
      return (
        <>
          <KeyValueRow
            label={t('calendar.stockPerThousand')}
            value={formatNewShares(event.stock_dividend_ratio)}
          />
          {event.subscription_ratio !== null && (
            <>
              <KeyValueRow
                label={t('calendar.subscriptionRatio')}
                value={formatPercent(event.subscription_ratio * 100)}
              />
              {renderAmount(t('calendar.subscriptionPrice'), event.subscription_price)}
            </>
          )}
          {event.reference_price !== null &&
            renderAmount(t('calendar.referencePrice'), event.reference_price)}
        </>
      );
    case 'underwriting':
      return (
        <>
          {renderText(t('calendar.subject'), translateDetail(event.detail, t))}
          {renderAmount(t('calendar.subscriptionPrice'), event.subscription_price)}
          {renderAmount(
            t('calendar.costPerThousand'),
            scaleToThousandShares(event.subscription_price),
          )}
          <KeyValueRow
            label={t('calendar.offeredShares')}
            value={formatNumber(event.offered_shares)}
          />
        </>
      );
    default:
      return (
        <>
          {renderText(t('calendar.subject'), translateDetail(event.detail, t))}
          {renderText(t('calendar.location'), event.location)}
        </>
      );
  }
}
