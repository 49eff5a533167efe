import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { MAX_FONT_SCALE } from '../theme/typography';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

const MIN_COLUMN_LENGTH = 5;
// At a larger text size, a date and four signed six-digit figures exceed a small phone's width.
const WIDE_TABLE_FONT_SCALE = 1.1;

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

/** A table that fits the width, which its columns share by the length of their figures. */
export function FigureTable<Row>({ columns, rows }: FigureTableProps<Row>) {
  const styles = useStyles();
  const maxFontScale = columns.length > 4 ? WIDE_TABLE_FONT_SCALE : MAX_FONT_SCALE;
  const cellStyles = columns.map(({ getText }, index) => [
    { flex: Math.max(MIN_COLUMN_LENGTH, ...rows.map((row) => getText(row).length)) },
    index > 0 && styles.figure,
  ]);

  return (
    <Card isPadded={false}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title }, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textHint"
            maxFontSizeMultiplier={maxFontScale}
            style={cellStyles[index]}
          >
            {title}
          </AppText>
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
              variant={columns.length > 3 ? 'figureCaption' : 'figure'}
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
}));
