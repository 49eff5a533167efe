import { BOARD_INDEX_SYMBOLS, type Board } from '@hongpan/core/markets/marketSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBreadth } from '../../api/useBreadth';
import { AppText } from '../../components/AppText';
import { QueryContent } from '../../components/QueryContent';
import { SkeletonBlock } from '../../components/Skeleton';
import { formatNumber } from '../../format/numbers';
import { formatDate } from '../../format/times';
import { useIsBoardLive, useQuote } from '../../quotes/quoteHooks';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const SEGMENTS = [
  { name: 'advancers', countField: 'advancer_count', color: 'priceUp' },
  { name: 'unchanged', countField: 'unchanged_count', color: 'textHint' },
  { name: 'decliners', countField: 'decliner_count', color: 'priceDown' },
] as const;

/** How many of a board's stocks are up, unchanged and down. */
export function BreadthBar({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const breadthQuery = useBreadth(board);
  const isLive = useIsBoardLive(board);

  return (
    <QueryContent query={breadthQuery} skeleton={<SkeletonBlock height={30} />}>
      {(breadth) => (
        <View accessible style={styles.container}>
          <View style={styles.bar}>
            {SEGMENTS.map(({ name, countField, color }) => (
              <View
                key={name}
                style={{
                  flexGrow: breadth[countField],
                  backgroundColor: colors[isLive ? color : 'textHint'],
                }}
              />
            ))}
          </View>
          <View style={styles.legend}>
            {SEGMENTS.map(({ name, countField, color }) => (
              <AppText key={name} variant="caption" color="textHint">
                {`${t(`market.breadth.${name}`)} `}
                <AppText variant="figureCaption" color={isLive ? color : 'textHint'}>
                  {formatNumber(breadth[countField])}
                </AppText>
              </AppText>
            ))}
          </View>
          <BreadthDateNote board={board} date={breadth.trading_date} />
        </View>
      )}
    </QueryContent>
  );
}

/** Renders nothing if the index's timestamp above already gives `date`. */
function BreadthDateNote({ board, date }: { board: Board; date: string | null }) {
  const { t } = useTranslation();
  const indexQuote = useQuote(BOARD_INDEX_SYMBOLS[board]);
  if (date === null || date === indexQuote?.trading_date) return null;

  return (
    <AppText variant="caption" color="textHint">
      {t('market.breadth.otherDate', { date: formatDate(date) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { flexDirection: 'row', gap: 2, height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
