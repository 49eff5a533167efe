import { clampValue } from '@hongpan/core/numbers/clampValue';

// The width of a JetBrains Mono character, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

interface TableSize {
  rowWidth: number;
  characterCount: number;
  fontSize: number;
}

/** Returns the largest system text size, from 1 to `maxScale`, at which a row's characters fit. */
export function calculateTableFontScale(
  { rowWidth, characterCount, fontSize }: TableSize,
  maxScale: number,
): number {
  return clampValue(rowWidth / (characterCount * fontSize * CHARACTER_WIDTH_RATIO), 1, maxScale);
}
