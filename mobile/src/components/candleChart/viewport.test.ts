import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTimeScale, DEFAULT_VIEWPORT, panViewport, zoomViewport } from './viewport';

// The default viewport shows candles 940 to 999, each 5 points wide.
const EXTENT = { width: 300, candleCount: 1000 };

describe('panViewport', () => {
  test.each([
    ['a drag to the right reveals earlier candles', 50, 10],
    ['stops at the latest candle', -50, 0],
    ['stops at the first candle', 99_999, 940],
  ])('%s', (_name, deltaX, expectedOffset) => {
    expect(panViewport(DEFAULT_VIEWPORT, EXTENT, deltaX).endOffset).toBe(expectedOffset);
  });

  test('does not move a series that fits the plot', () => {
    expect(panViewport(DEFAULT_VIEWPORT, { width: 300, candleCount: 3 }, 50).endOffset).toBe(0);
  });
});

describe('zoomViewport', () => {
  test('keeps the candle at the focal point where it is', () => {
    const viewport = zoomViewport(DEFAULT_VIEWPORT, EXTENT, 2, 102.5);

    expect(createTimeScale(viewport, EXTENT).getX(960)).toBeCloseTo(102.5);
  });

  test('keeps the latest candle at the right edge when zooming out', () => {
    const viewport = zoomViewport(DEFAULT_VIEWPORT, EXTENT, 0.5, 150);

    expect(viewport).toEqual({ slotCount: 120, endOffset: 0 });
  });

  test.each([
    [100, 1000, 15],
    [0.01, 1000, 250],
    [0.01, 80, 80],
    [0.01, 1, 15],
  ])('a factor of %s on %s candles stops at %s slots', (factor, candleCount, expectedCount) => {
    const viewport = zoomViewport(DEFAULT_VIEWPORT, { width: 300, candleCount }, factor, 150);

    expect(viewport.slotCount).toBe(expectedCount);
  });
});

describe('createTimeScale', () => {
  test('includes the candles that an edge cuts', () => {
    const scale = createTimeScale({ slotCount: 60, endOffset: 10.5 }, EXTENT);

    expect(scale).toMatchObject({ firstIndex: 929, lastIndex: 989 });
  });

  test('starts a short series at the left edge, at the largest zoom', () => {
    expect(createTimeScale(DEFAULT_VIEWPORT, { width: 300, candleCount: 1 }).getX(0)).toBe(10);
  });

  test('shows a series that became shorter than the pan', () => {
    const scale = createTimeScale(
      { slotCount: 60, endOffset: 500 },
      { width: 300, candleCount: 3 },
    );

    expect(scale).toMatchObject({ firstIndex: 0, lastIndex: 2 });
  });

  test.each([
    [0, 940],
    [149, 969],
    [150, 970],
    [-20, 940],
    [340, 999],
  ])('x = %s selects candle %s', (x, expectedIndex) => {
    expect(createTimeScale(DEFAULT_VIEWPORT, EXTENT).findIndex(x)).toBe(expectedIndex);
  });

  test('any x selects an existing candle after any zoom and pan', () => {
    const coordinate = fastCheck.double({ min: -9999, max: 9999, noNaN: true });
    const inputs = fastCheck.record({
      candleCount: fastCheck.integer({ min: 1, max: 1250 }),
      factor: fastCheck.double({ min: 0.01, max: 100, noNaN: true }),
      deltaX: coordinate,
      x: coordinate,
    });

    fastCheck.assert(
      fastCheck.property(inputs, ({ candleCount, factor, deltaX, x }) => {
        const extent = { width: 300, candleCount };
        const viewport = panViewport(
          zoomViewport(DEFAULT_VIEWPORT, extent, factor, x),
          extent,
          deltaX,
        );
        const index = createTimeScale(viewport, extent).findIndex(x);
        return Number.isInteger(index) && index >= 0 && index < candleCount;
      }),
    );
  });
});
