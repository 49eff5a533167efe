import { sumValues } from '@hongpan/core/numbers/sumValues';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { calculateTableFontScale } from './tableFontScale';

const MIN_COLUMN_LENGTH = 5;
// The screen's gutter, the card's border and the row's padding.
const ROW_INSET = SPACING.lg + 1 + SPACING.md;

export interface TableColumn<Row> {
  title: string;
  getText: (row: Row) => string;
  getColor?: (row: Row) => ColorName;
}

interface FigureTableProps<Row> {
  /** The first column labels the row, and the others align right. */
  columns: TableColumn<Row>[];
  rows: readonly Row[];
}

/** Returns the length of the longest figure or word of the title, and 1 for the gap beside it. */
function getColumnLength<Row>({ title, getText }: TableColumn<Row>, rows: readonly Row[]): number {
  const texts = [...title.split(' '), ...rows.map((row) => getText(row))];
  return Math.max(MIN_COLUMN_LENGTH, ...texts.map((text) => text.length)) + 1;
}

/** A table that fits the width, which its columns share by the length of their figures. */
export function FigureTable<Row>({ columns, rows }: FigureTableProps<Row>) {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * ROW_INSET;
  const variant = columns.length > 3 ? 'figureCaption' : 'figure';
  const columnLengths = columns.map((column) => getColumnLength(column, rows));
  const cellStyles = columnLengths.map((flex, index) => [{ flex }, index > 0 && styles.figure]);
  const maxFontScale = calculateTableFontScale(
    {
      rowWidth,
      characterCount: sumValues(columnLengths),
      fontSize: TEXT_VARIANTS[variant].fontSize,
    },
    MAX_FONT_SCALE,
  );

  return (
    <Card isPadded={false}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title }, index) => (
          <View key={index} style={{ flex: columnLengths[index] }}>
            <AppText
              variant="caption"
              color="textHint"
              maxFontSizeMultiplier={maxFontScale}
              style={index > 0 && styles.figureTitle}
            >
              {title}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="row"
          aria-label={columns.map(({ title, getText }) => `${title} ${getText(row)}`).join(', ')}
          style={styles.row}
        >
          {columns.map(({ getText, getColor }, index) => (
            <AppText
              key={index}
              variant={variant}
              color={getColor?.(row)}
              maxFontSizeMultiplier={maxFontScale}
              style={cellStyles[index]}
            >
              {getText(row)}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  header: {
    paddingVertical: SPACING.sm,
    borderTopWidth: 0,
    backgroundColor: colors.inputBackground,
  },
  figure: { textAlign: 'right' },
  figureTitle: { paddingLeft: SPACING.sm, textAlign: 'right' },
}));
