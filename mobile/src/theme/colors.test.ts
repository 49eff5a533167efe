import { describe, expect, test } from 'vitest';
import { calculateContrast } from '../../test/colorContrast';
import { getHeatColor } from '../screens/market/heatColor';
import { createColors } from './colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textHint',
  'selection',
  'priceUp',
  'priceDown',
  'error',
  'success',
  'warning',
];

const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  cardBackground: TEXT_COLORS,
  inputBackground: TEXT_COLORS,
  selectionBackground: ['textPrimary', 'textSecondary', 'selection', 'priceUp', 'priceDown'],
  divider: ['textPrimary'],
  primary: ['onPrimary'],
  error: ['onPrimary'],
  // A price at its daily limit is filled with its direction's color, or with grey while offline.
  priceUp: ['onPrimary'],
  priceDown: ['onPrimary'],
  textPrimary: ['onPrimary'],
  textHint: ['onPrimary'],
};

test('measures the published contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each(['dark', 'light'])('the %s theme', (scheme) => {
  const colors = createColors(scheme, 'red');

  test.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
    'text on %s has a contrast of at least 4.5',
    (backgroundName, textNames) => {
      const lowContrastNames = textNames.filter(
        (textName) => calculateContrast(colors[textName], colors[backgroundName]) < 4.5,
      );

      expect(lowContrastNames).toEqual([]);
    },
  );

  test.each([-10, -1.5, 0, 1.5, 10])(
    'text on the heat tile of a %d percent change has a contrast of at least 4.5',
    (changePct) => {
      const tileColor = getHeatColor(changePct, colors);

      const contrast = calculateContrast(colors.textPrimary, tileColor, colors.background);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
