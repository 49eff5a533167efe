// A shorter streak that fills the known history says more about the import than about the stock.
const MIN_OPEN_STREAK_LENGTH = 5;

/**
 * Counts the true values that end `outcomes`, in which null means unknown. A streak without a false
 * value before it may be longer: it is null while it is short, and a lower bound from then on.
 */
export function countStreak(outcomes: readonly (boolean | null)[]): number | null {
  let length = 0;
  while (outcomes.at(-length - 1)) length++;
  const hasKnownStart = outcomes.at(-length - 1) === false;
  return hasKnownStart || length >= MIN_OPEN_STREAK_LENGTH ? length : null;
}
