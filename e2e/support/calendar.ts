import { addToDate } from '@hongpan/core/dates/calendarDates';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { formatDate } from './formatDate';

/** Returns the dev server's events of its current month that match the query string `filter`. */
export async function fetchMonthEvents(api, filter) {
  const { server_time } = await api.sendRequest('GET', '/markets');
  const from = `${getTradingDate('TWSE', Date.parse(server_time)).slice(0, 7)}-01`;
  const to = addToDate(from, { months: 1, days: -1 });
  const { items } = await api.sendRequest('GET', `/events?from=${from}&to=${to}&${filter}`);
  return items;
}

export function selectDay(page, date) {
  return page.getByRole('radio', { name: formatDate(date) }).tap();
}
