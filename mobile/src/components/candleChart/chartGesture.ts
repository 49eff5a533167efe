import { Gesture } from 'react-native-gesture-handler';
import type { InteractionStore } from './interactionStore';
import type { PlotExtent } from './viewport';

/** A touch that first moves this far sideways pans. One that first moves as far vertically scrolls. */
const PAN_THRESHOLD = 8;
/** With the screen's gutter, this leaves the left edge to iOS's swipe-back. */
const SWIPE_BACK_INSET = 16;
const LONG_PRESS_MS = 250;

/** A drag pans, a pinch zooms, a long press drags the crosshair, and a tap pins or hides it. */
export function createChartGesture(store: InteractionStore, extent: PlotExtent) {
  const { panChart, startFling, stopFling, zoomChart, moveCrosshair, hideCrosshair } =
    store.getState();

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .hitSlop({ left: -SWIPE_BACK_INSET })
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onChange(({ changeX }) => panChart(extent, changeX))
    .onEnd(({ velocityX }, isSuccess) => {
      if (isSuccess) startFling(extent, velocityX);
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => zoomChart(extent, scaleChange, focalX));

  const crosshairDrag = Gesture.Pan()
    .withTestId('crosshair-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x }) => moveCrosshair(extent, x))
    .onUpdate(({ x }) => moveCrosshair(extent, x))
    .onEnd(() => hideCrosshair());

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .onBegin(() => stopFling())
    .onStart(({ x }) => {
      if (store.getState().crosshairIndex === null) moveCrosshair(extent, x);
      else hideCrosshair();
    });

  // A pinch still starts if its first finger has begun another gesture.
  return Gesture.Simultaneous(pinch, Gesture.Race(pan, crosshairDrag, tap));
}
