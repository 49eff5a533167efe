export const PLOT_HEIGHT = 120;

// Centers the highest and the lowest value on their axis labels.
const PLOT_INSET = 8;

type Values = readonly (number | null)[];

/** Fits `allValues` and zero into the plot, and gives each series' SVG path. */
export function createSeriesScale(allValues: Values, slotWidth: number) {
  const knownValues = allValues.filter((value) => value !== null);
  const minValue = Math.min(0, ...knownValues);
  const maxValue = Math.max(0, ...knownValues);
  const pixelsPerUnit = (PLOT_HEIGHT - 2 * PLOT_INSET) / (maxValue - minValue || 1);
  const getX = (index: number) => (index + 0.5) * slotWidth;
  const getY = (value: number) => PLOT_HEIGHT - PLOT_INSET - (value - minValue) * pixelsPerUnit;

  function getBarPath(values: Values): string {
    return values
      .map((value, index) => (value ? `M${getX(index)} ${getY(0)}V${getY(value)}` : ''))
      .join('');
  }

  function getLinePath(values: Values): string {
    const commands = values.map((value, index) => {
      if (value === null) return '';
      const point = `${getX(index)} ${getY(value)}`;
      // After a gap, a line of no length draws the point as a dot.
      return typeof values[index - 1] === 'number' ? `L${point}` : `M${point}L${point}`;
    });
    return commands.join('');
  }

  return { minValue, maxValue, zeroY: getY(0), getBarPath, getLinePath };
}
