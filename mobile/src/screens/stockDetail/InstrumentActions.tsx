import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { ScrollView, StyleSheet } from 'react-native';
import { ResearchActions } from '../../components/research/ResearchActions';
import { SPACING } from '../../theme/layout';
import { WatchButton } from '../../watchlists/WatchButton';
import { SetAlertChip } from '../alerts/SetAlertChip';

/** The row of action chips under the quote. It scrolls to the edges of the screen. */
export function InstrumentActions({ instrument }: { instrument: Instrument }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <WatchButton variant="chip" instrument={instrument} />
      <SetAlertChip symbol={instrument.symbol} />
      <ResearchActions instrument={instrument} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
