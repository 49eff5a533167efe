import { MAX_ALERT_DECIMALS } from '@hongpan/core/alerts/alertSchemas';
import type { PushPayload } from '@hongpan/core/alerts/notificationSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { getTimeZone } from '@hongpan/core/markets/tradingHours';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { DateTime } from 'luxon';
import type { MailMessage } from '../../mail/createMailer';
import type { Delivery } from './pendingDeliveries';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: MAX_ALERT_DECIMALS });
const changeFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  signDisplay: 'exceptZero',
});

/** `2,405 (+1.25%)`, or the price alone if the change is unknown. */
function formatLastPrice({ last, reference_price }: Delivery): string {
  const { change_pct } = calculateChange(last, reference_price);
  const change = change_pct === null ? '' : ` (${changeFormat.format(change_pct)}%)`;
  return numberFormat.format(last) + change;
}

function translateNotification(delivery: Delivery, { symbol, name, name_en, market }: Instrument) {
  const value = numberFormat.format(delivery.value);
  const price = formatLastPrice(delivery);
  const time = DateTime.fromISO(delivery.ts, { zone: getTimeZone(market), locale: 'en-US' });
  const timestamp = time.toFormat("yyyy/MM/dd HH:mm:ss 'UTC'Z");

  const translations = {
    'zh-TW': {
      instrument: `${name} (${symbol})`,
      conditions: {
        above: `漲到 ${value}`,
        below: `跌到 ${value}`,
        pct_up: `漲幅達 ${value}%`,
        pct_down: `跌幅達 ${value}%`,
      },
      price: `${delivery.is_sample ? '範例價格' : '成交價'} ${price}`,
      timestamp: `報價時間 ${timestamp}`,
      footer:
        '紅盤 App 沒有收到這則到價提醒，因此改寄電子郵件給你；你可以在 App 的「帳戶」頁關閉這類郵件。報價來自第三方，可能延遲或有誤，僅供參考。',
    },
    en: {
      instrument: `${name_en ?? name} (${symbol})`,
      conditions: {
        above: `is at or above ${value}`,
        below: `is at or below ${value}`,
        pct_up: `is up ${value}% or more`,
        pct_down: `is down ${value}% or more`,
      },
      price: `${delivery.is_sample ? 'Sample price' : 'Last price'} ${price}`,
      timestamp: `Quoted at ${timestamp}`,
      footer:
        'This price alert is emailed because your Hongpan app did not receive it. You can turn these emails off under Account in the app. Quotes come from third parties, may be late or wrong, and are for reference only.',
    },
  };
  const text = translations[delivery.language];
  return { ...text, title: `${text.instrument} ${text.conditions[delivery.type]}` };
}

export function createPushPayload(delivery: Delivery, instrument: Instrument): PushPayload {
  const { title, price } = translateNotification(delivery, instrument);
  return { notification_id: delivery.id, symbol: delivery.symbol, title, body: price };
}

export function createAlertEmail(delivery: Delivery, instrument: Instrument): MailMessage {
  const { title, price, timestamp, footer } = translateNotification(delivery, instrument);
  const text = `${title}\n${price}\n${timestamp}\n\n${footer}`;
  return { to: delivery.email, subject: title, text };
}
