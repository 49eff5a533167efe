import { roundToDecimals } from '../numbers/rounding';
import { sumValues } from '../numbers/sumValues';

// A missing operand, or a denominator that is not positive, gives null.

export type Operand = number | null | undefined;

export function isKnown(value: Operand): value is number {
  return typeof value === 'number';
}

export function calculateSum(values: readonly Operand[]): number | null {
  return values.every(isKnown) ? sumValues(values) : null;
}

export function calculateDifference(value: Operand, subtrahend: Operand): number | null {
  return isKnown(value) && isKnown(subtrahend) ? value - subtrahend : null;
}

export function calculateProduct(value: Operand, factor: Operand): number | null {
  return isKnown(value) && isKnown(factor) ? value * factor : null;
}

export function calculateRatio(numerator: Operand, denominator: Operand): number | null {
  if (!isKnown(numerator) || !isKnown(denominator) || denominator <= 0) return null;
  return numerator / denominator;
}

export function calculateMean(values: readonly Operand[]): number | null {
  return calculateRatio(calculateSum(values), values.length);
}

export function calculatePercent(part: Operand, whole: Operand): number | null {
  return calculateProduct(calculateRatio(part, whole), 100);
}

export function calculateGrowthPercent(value: Operand, baseValue: Operand): number | null {
  return calculatePercent(calculateDifference(value, baseValue), baseValue);
}

export function roundValue(value: Operand, decimals = 2): number | null {
  if (!isKnown(value) || !Number.isFinite(value)) return null;
  return roundToDecimals(value, decimals);
}
