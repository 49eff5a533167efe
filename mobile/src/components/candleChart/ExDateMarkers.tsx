import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { MARKERS_TOP_Y } from './chartLayout';
import type { ExDate } from './exDates';
import type { TimeScale } from './viewport';

const ARROW_HEIGHT = 5;
const LETTER_WIDTH = 18;

/** An arrow under each ex-date's candle, with a letter for its type where that has room. */
export function ExDateMarkers({ exDates, scale }: { exDates: ExDate[]; scale: TimeScale }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const markers = exDates
    .filter(({ index }) => index >= scale.firstIndex && index <= scale.lastIndex)
    .map((exDate) => ({ ...exDate, x: scale.getX(exDate.index) }));
  const letteredMarkers = markers.filter(
    ({ x }, markerIndex) => x - (markers[markerIndex - 1]?.x ?? -Infinity) >= LETTER_WIDTH,
  );
  const arrowsPath = markers.map(({ x }) => `M${x} 0l3 ${ARROW_HEIGHT}h-6z`).join('');

  return (
    <View style={styles.markers}>
      <Svg width={scale.width} height={ARROW_HEIGHT}>
        <Path d={arrowsPath} fill={colors.selection} />
      </Svg>
      {letteredMarkers.map(({ index, type, x }) => (
        <AppText
          key={index}
          testID="ex-date-marker"
          variant="caption"
          color="selection"
          style={[styles.letter, { left: x - LETTER_WIDTH / 2 }]}
        >
          {t(`candles.exDateLetters.${type}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { position: 'absolute', top: MARKERS_TOP_Y },
  letter: { position: 'absolute', top: ARROW_HEIGHT, width: LETTER_WIDTH, textAlign: 'center' },
});
