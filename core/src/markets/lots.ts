/** A board lot (張) in Taiwan. */
export const SHARES_PER_LOT = 1_000;
