import type { Board } from '@hongpan/core/markets/marketSchemas';
import type { SectorSummary } from '@hongpan/core/quotes/rankingSchemas';
import { View } from 'react-native';
import { useSectors } from '../../api/useSectors';
import { AppText } from '../../components/AppText';
import { QueryContent } from '../../components/QueryContent';
import { NoQuotesState } from '../../components/quotes/NoQuotesState';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { getDisplayName } from '../../format/names';
import { formatSignedPercent } from '../../format/numbers';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/routes';
import { useIsBoardLive } from '../../quotes/quoteHooks';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { getHeatColor } from './heatColor';

/** Heat tiles in two columns, the largest sector first. */
export function SectorTiles({ board, maxTileCount }: { board: Board; maxTileCount?: number }) {
  const styles = useStyles();
  const sectorsQuery = useSectors(board);

  return (
    <QueryContent query={sectorsQuery} skeleton={<SkeletonBlock height={200} />}>
      {({ items }) =>
        items.length === 0 ? (
          <NoQuotesState />
        ) : (
          <View style={styles.grid}>
            {items.slice(0, maxTileCount).map((summary) => (
              <SectorTile key={summary.sector} board={board} summary={summary} />
            ))}
          </View>
        )
      }
    </QueryContent>
  );
}

function SectorTile({ board, summary }: { board: Board; summary: SectorSummary }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const isLive = useIsBoardLive(board);
  const backgroundColor = getHeatColor(isLive ? summary.change_pct : null, colors);

  return (
    <Touchable
      onPress={() => navigation.navigate('SectorQuotes', { board, sector: summary.sector })}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor }]}>
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {getDisplayName(summary, language)}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="figureStrong">{formatSignedPercent(summary.change_pct)}</AppText>
          <AppText variant="figureCaption">{`▲${summary.advancer_count} ▼${summary.decliner_count}`}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
