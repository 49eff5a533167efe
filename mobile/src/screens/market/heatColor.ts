import { applyOpacity, getDirectionColor, type Colors } from '../../theme/colors';

const FULL_HEAT_PCT = 3;

// The strongest tint on which primary text keeps a contrast of 4.5:1 in both themes.
const MAX_OPACITY = 0.5;

/** Returns a tile's tint: transparent at 0% and strongest from ±3%. */
export function getHeatColor(changePct: number | null, colors: Colors): string {
  const intensity = Math.min(Math.abs(changePct ?? 0) / FULL_HEAT_PCT, 1);
  return applyOpacity(colors[getDirectionColor(changePct)], intensity * MAX_OPACITY);
}
