import { expect, test } from 'vitest';
import { createStock } from '../../test/stockFixtures';
import { calculateHealthCheck } from './healthCheck';

function createPeer(values, { isLossMaking = false, ...instrumentOverrides } = {}) {
  const { instrument, figures } = createStock({}, instrumentOverrides);
  return {
    instrument,
    figures: { ...figures, isLossMaking, values: { ...figures.values, ...values } },
  };
}

function createPeers(key, values, options) {
  return values.map((value) => createPeer({ [key]: value }, options));
}

function listMetrics(stock, stocks) {
  return calculateHealthCheck(stock, stocks).dimensions.flatMap(({ metrics }) => metrics);
}

function getMetric(key, stock, stocks) {
  return listMetrics(stock, stocks).find((metric) => metric.key === key);
}

function listScores(key, stocks) {
  return stocks.map((stock) => getMetric(key, stock, stocks).score);
}

test('lists 35 metrics in 6 dimensions, even without data', () => {
  const stock = createPeer({});

  const { dimensions } = calculateHealthCheck(stock, [stock]);

  expect(dimensions.map(({ metrics }) => metrics.length)).toEqual([6, 6, 6, 5, 6, 6]);
});

test('scores by percentile, counting tied peers as half', () => {
  expect(listScores('roe_pct', createPeers('roe_pct', [5, 10, 10, 20, 30]))).toEqual([
    0, 37.5, 37.5, 75, 100,
  ]);
});

test('a lower debt ratio scores higher', () => {
  expect(listScores('debt_ratio_pct', createPeers('debt_ratio_pct', [20, 40, 60]))).toEqual([
    100, 50, 0,
  ]);
});

test('a loss-maker ranks last on PE', () => {
  const stocks = [createPeer({}, { isLossMaking: true }), ...createPeers('pe', [300, 10])];

  expect(listScores('pe', stocks)).toEqual([0, 50, 100]);
});

test("a loss-maker's other metrics rank by their values", () => {
  const stocks = [createPeer({ pb: 0.5 }, { isLossMaking: true }), createPeer({ pb: 2 })];

  expect(listScores('pb', stocks)).toEqual([100, 0]);
});

test.each([
  ['roe_pct', [null, 0, 100]],
  ['debt_ratio_pct', [null, 100, 0]],
])('a missing %s has no score and is no peer', (key, expectedScores) => {
  expect(listScores(key, createPeers(key, [null, 10, 20]))).toEqual(expectedScores);
});

test('a metric without peers has not enough data', () => {
  const stock = createPeer({ roe_pct: 9 });

  expect(getMetric('roe_pct', stock, [stock])).toMatchObject({
    value: 9,
    reason: 'not_enough_data',
  });
});

test('stocks without a sector rank within the whole market', () => {
  const stocks = createPeers('roe_pct', [5, 4, 3, 2, 1], { sector: null });

  expect(getMetric('roe_pct', stocks[0], stocks).peers.scope).toBe('market');
});

test('ranks within the sector when it has five stocks', () => {
  const stocks = [
    ...createPeers('roe_pct', [5, 4, 3, 2, 1]),
    createPeer({ roe_pct: 50 }, { sector: '10' }),
  ];

  expect(getMetric('roe_pct', stocks[0], stocks)).toMatchObject({
    score: 100,
    peers: { scope: 'sector', count: 5 },
  });
});

test('ranks within the whole market when the sector has four stocks', () => {
  const stocks = [
    ...createPeers('roe_pct', [4, 3, 2, 1]),
    createPeer({ roe_pct: 50 }, { sector: '10' }),
  ];

  expect(getMetric('roe_pct', stocks[0], stocks)).toMatchObject({
    score: 75,
    peers: { scope: 'market', count: 5 },
  });
});

test('a dimension is the mean of its available scores', () => {
  const stock = createPeer({ roe_pct: 9, roa_pct: 9, net_margin_pct: 1 });
  const peer = createPeer({ roe_pct: 5, roa_pct: 5, net_margin_pct: 5 });

  expect(calculateHealthCheck(stock, [stock, peer]).dimensions[0].score).toBe(66.67);
});

test('a dimension with fewer than half of its metrics has not enough data', () => {
  const stock = createPeer({ roe_pct: 9, roa_pct: 9 });
  const peer = createPeer({ roe_pct: 5, roa_pct: 5 });

  expect(calculateHealthCheck(stock, [stock, peer]).dimensions[0]).toMatchObject({
    score: null,
    reason: 'not_enough_data',
  });
});

test('safety and efficiency do not apply to a financial company', () => {
  const bank = createPeer({ debt_ratio_pct: 93 }, { sector: '17' });

  const { dimensions } = calculateHealthCheck(bank, [bank]);

  expect(
    dimensions.filter(({ reason }) => reason === 'not_applicable').map(({ key }) => key),
  ).toEqual(['safety', 'efficiency']);
});

test("a financial company's profitability needs half of its three applicable metrics", () => {
  const bank = createPeer({ roe_pct: 9, roa_pct: 1 }, { sector: '17' });
  const peer = createPeer({ roe_pct: 5, roa_pct: 0.5 }, { sector: '17' });

  expect(calculateHealthCheck(bank, [bank, peer]).dimensions[0].score).toBe(100);
});

test('a financial company is no peer on a metric that does not apply to it', () => {
  const bank = createPeer({ debt_ratio_pct: 93 }, { sector: '17' });
  const stocks = [...createPeers('debt_ratio_pct', [20, 60]), bank];

  expect(listScores('debt_ratio_pct', stocks)).toEqual([100, 0, null]);
});

test.each([{ kind: 'etf' }, { market: 'US' }])(
  'does not apply to an instrument with %j',
  (overrides) => {
    const instrumentFigures = createPeer({ roe_pct: 9 }, overrides);

    expect(calculateHealthCheck(instrumentFigures, []).reason).toBe('not_applicable');
  },
);
