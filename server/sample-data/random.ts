import { addToDate } from '@hongpan/core/dates/calendarDates';
import { randomInt, randomLcg, randomNormal } from 'd3-random';
import { createHash } from 'node:crypto';

export interface Random {
  drawUniform(min: number, max: number): number;
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  /** Draws a date from `minDays` to `maxDays` after `startDate`. */
  drawDate(startDate: string, minDays: number, maxDays: number): string;
  /** Draws from a normal distribution whose mean is 0. */
  drawNormal(deviation: number): number;
  /** Draws a log-normal multiplier whose median is 1. */
  drawMultiplier(deviation: number): number;
}

/**
 * Returns a generator seeded by `key`. Each series has its own key, so adding an instrument or a
 * table leaves the draws of the others unchanged.
 */
export function createRandom(key: string): Random {
  const source = randomLcg(createHash('sha256').update(key).digest().readUInt32BE());
  const drawStandardNormal = randomNormal.source(source)();
  const drawInteger = (min: number, max: number) => randomInt.source(source)(min, max + 1)();
  return {
    drawUniform: (min, max) => min + source() * (max - min),
    drawInteger,
    drawDate: (startDate, minDays, maxDays) =>
      addToDate(startDate, { days: drawInteger(minDays, maxDays) }),
    drawBoolean: (probability) => source() < probability,
    drawNormal: (deviation) => drawStandardNormal() * deviation,
    drawMultiplier: (deviation) => Math.exp(drawStandardNormal() * deviation),
  };
}
