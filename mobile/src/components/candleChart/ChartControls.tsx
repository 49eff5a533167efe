import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { INDICATOR_PANE_NAMES } from './chartPreferenceStore';
import type { InteractionStore } from './interactionStore';
import { useChartPreferences } from './useChartPreferences';
import { fitViewport, getSlotCountLimits, type PlotExtent } from './viewport';

const ZOOM_FACTOR = 1.5;

/** The choice of indicator, and buttons that zoom without a pinch. */
export function ChartControls({ store, extent }: { store: InteractionStore; extent: PlotExtent }) {
  const { t } = useTranslation();
  const { pane, updatePreferences } = useChartPreferences();
  const { candleCount, width } = extent;
  const slotCount = useStore(store, ({ viewport }) => fitViewport(viewport, candleCount).slotCount);
  const isAtLatest = useStore(store, ({ viewport }) => viewport.endOffset === 0);
  const { zoomChart, showLatestCandles } = store.getState();
  const limits = getSlotCountLimits(candleCount);

  return (
    <View style={styles.controls}>
      <View style={styles.panes}>
        <ChipGroup
          isStretched
          options={INDICATOR_PANE_NAMES}
          selectedOption={pane}
          getLabel={(option) => option}
          onSelect={(option) => updatePreferences({ pane: option })}
        />
      </View>
      <IconButton
        icon={Minus}
        label={t('candles.zoomOut')}
        isDisabled={slotCount >= limits.max}
        onPress={() => zoomChart(extent, 1 / ZOOM_FACTOR, width)}
      />
      <IconButton
        icon={Plus}
        label={t('candles.zoomIn')}
        isDisabled={slotCount <= limits.min}
        onPress={() => zoomChart(extent, ZOOM_FACTOR, width)}
      />
      <IconButton
        icon={ChevronsRight}
        label={t('candles.showLatest')}
        isDisabled={isAtLatest}
        onPress={showLatestCandles}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  panes: { flex: 1 },
});
