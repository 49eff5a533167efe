import { getTimeZone } from '@hongpan/core/markets/tradingHours';
import { DateTime } from 'luxon';

/**
 * Returns the epoch milliseconds of an RFC 822 or ISO 8601 time, or null for any other text.
 * An ISO time without an offset is Taipei's.
 */
export function parseFeedTime(text: string): number | null {
  // Publishers also write a wrong weekday, UTC for GMT, and a colon in the offset.
  const rfcText = text
    .replace(/^\p{L}+,\s*/u, '')
    .replace(/ (UTC|Z)$/, ' GMT')
    .replace(/ (?:GMT)?([+-]\d\d):?(\d\d)$/, ' $1$2');
  const isoText = text.replaceAll('/', '-').replace(' ', 'T').replace(' ', '');

  const dateTime = /^\d{4}[-/]\d\d[-/]\d\d/.test(text)
    ? DateTime.fromISO(isoText, { zone: getTimeZone('TWSE') })
    : DateTime.fromRFC2822(rfcText);
  return dateTime.isValid && dateTime.toMillis() > 0 ? dateTime.toMillis() : null;
}
