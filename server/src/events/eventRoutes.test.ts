import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDividend, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

const INSTRUMENTS = [
  createInstrument('2330', { name: '台積電', name_en: 'TSMC' }),
  createInstrument('2317'),
  createInstrument('INTC', { market: 'US', currency: 'USD' }),
];

async function requestEvents(records, query = '') {
  const server = await startTestServer();
  await seedMarketData(server, { instruments: INSTRUMENTS, ...records });
  return server.sendRequest('GET', `/events?${query}`);
}

describe('an ex-date', () => {
  test('has its amounts beside its detail', async () => {
    const action = createDividend('2330', '2026-09-16', 5, { payment_date: '2026-10-08' });

    const { body } = await requestEvents({ corporate_actions: [action] });

    expect(body.items).toEqual([
      {
        id: '2026-09-16/2330/ex_dividend',
        symbol: '2330',
        name: '台積電',
        name_en: 'TSMC',
        currency: 'TWD',
        type: 'ex_dividend',
        date: '2026-09-16',
        detail: '除息 5 TWD',
        cash_dividend: 5,
        payment_date: '2026-10-08',
        last_buy_date: '2026-09-15',
        reference_price: null,
      },
    ]);
  });

  test('is two events if it distributes cash and shares', async () => {
    const action = createDividend('2330', '2026-09-16', 5, { shares_after: 1.03 });

    const { body } = await requestEvents({ corporate_actions: [action] });

    expect(body.items).toMatchObject([
      { type: 'ex_dividend', cash_dividend: 5 },
      { type: 'ex_rights', stock_dividend_ratio: 0.03 },
    ]);
  });

  test('has its last day to buy before a weekend and a closure of its own market', async () => {
    const { body } = await requestEvents({
      market_closures: [{ market: 'TWSE', date: '2026-09-18' }],
      corporate_actions: ['2330', 'INTC'].map((symbol) => createDividend(symbol, '2026-09-21', 5)),
    });

    expect(body.items).toMatchObject([
      { symbol: '2330', last_buy_date: '2026-09-17' },
      { symbol: 'INTC', last_buy_date: '2026-09-18' },
    ]);
  });

  test.each(['Asia/Taipei', 'America/Los_Angeles'])('keeps its dates in %s', async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    const records = { corporate_actions: [createDividend('2330', '2026-09-01', 5)] };

    const { body } = await requestEvents(records, 'from=2026-09-01&to=2026-09-01');

    expect(body.items).toMatchObject([{ date: '2026-09-01', last_buy_date: '2026-08-31' }]);
  });
});

test('serves the terms of an underwriting notice whose company is not listed yet', async () => {
  const notice = {
    symbol: '7799',
    name: '範例生技',
    type: 'underwriting',
    date: '2026-09-18',
    detail: '初上市',
    subscription_price: 88.5,
    subscription_starts_on: '2026-09-14',
    subscription_ends_on: '2026-09-16',
    offered_shares: 1_200_000,
  };

  const { body } = await requestEvents({ market_events: [notice] });

  expect(body.items).toMatchObject([{ ...notice, currency: 'TWD' }]);
});

describe('filters', () => {
  const records = {
    corporate_actions: [
      createDividend('2330', '2026-09-30', 5),
      createDividend('2317', '2026-10-01', 5),
    ],
    market_events: [
      { symbol: '2317', type: 'agm', date: '2026-09-30' },
      { symbol: '2330', type: 'investor_conf', date: '2026-08-31' },
    ],
  };

  test.each([
    ['from=2026-09-01&to=2026-09-30', ['2026-09-30/2317/agm', '2026-09-30/2330/ex_dividend']],
    ['type=ex_dividend', ['2026-09-30/2330/ex_dividend', '2026-10-01/2317/ex_dividend']],
    ['symbols=2330.tw', ['2026-08-31/2330/investor_conf', '2026-09-30/2330/ex_dividend']],
  ])('%s selects its events in date order', async (query, expectedIds) => {
    const { body } = await requestEvents(records, query);

    expect(body.items.map((event) => event.id)).toEqual(expectedIds);
  });

  test.each(['from=2026-10-01&to=2026-09-01', 'from=0000-01-01', 'type=split', 'symbols=%00'])(
    '%s is rejected',
    async (query) => {
      const { status } = await requestEvents(records, query);

      expect(status).toBe(400);
    },
  );

  test('that match more than 10,000 events are rejected', async () => {
    const market_events = Array.from({ length: 10_001 }, (_, index) => ({
      symbol: String(index),
      type: 'agm',
      date: '2026-09-30',
    }));

    const { body } = await requestEvents({ market_events });

    expect(body.error.message).toBe('More than 10000 events match. Narrow from, to or symbols.');
  });
});
