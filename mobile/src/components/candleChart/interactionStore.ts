import { Animated } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  createTimeScale,
  DEFAULT_VIEWPORT,
  panViewport,
  zoomViewport,
  type PlotExtent,
  type Viewport,
} from './viewport';

/** The share of its velocity that a fling keeps each millisecond. */
const FLING_DECELERATION = 0.996;

interface InteractionState {
  viewport: Viewport;
  /** The index of the candle under the crosshair, or null while that is hidden. */
  crosshairIndex: number | null;
  panChart: (extent: PlotExtent, deltaX: number) => void;
  /** Continues a pan from `velocityX`, in points a second, until it slows to a stop. */
  startFling: (extent: PlotExtent, velocityX: number) => void;
  stopFling: () => void;
  zoomChart: (extent: PlotExtent, factor: number, focalX: number) => void;
  showLatestCandles: () => void;
  moveCrosshair: (extent: PlotExtent, x: number) => void;
  hideCrosshair: () => void;
}

export type InteractionStore = ReturnType<typeof createInteractionStore>;

/** What gestures change. It is a store, so that a move re-renders only the parts that select it. */
export function createInteractionStore() {
  let fling: Animated.CompositeAnimation | undefined;

  return createStore<InteractionState>((set, get) => {
    const setViewport = (viewport: Viewport) => set({ viewport, crosshairIndex: null });
    return {
      viewport: DEFAULT_VIEWPORT,
      crosshairIndex: null,
      panChart: (extent, deltaX) => setViewport(panViewport(get().viewport, extent, deltaX)),
      startFling(extent, velocityX) {
        const { viewport } = get();
        const deltaX = new Animated.Value(0);
        deltaX.addListener(({ value }) => setViewport(panViewport(viewport, extent, value)));
        fling = Animated.decay(deltaX, {
          velocity: velocityX / 1_000,
          deceleration: FLING_DECELERATION,
          useNativeDriver: false,
        });
        fling.start();
      },
      stopFling: () => fling?.stop(),
      zoomChart(extent, factor, focalX) {
        fling?.stop();
        setViewport(zoomViewport(get().viewport, extent, factor, focalX));
      },
      showLatestCandles() {
        fling?.stop();
        setViewport({ ...get().viewport, endOffset: 0 });
      },
      moveCrosshair: (extent, x) =>
        set({ crosshairIndex: createTimeScale(get().viewport, extent).findIndex(x) }),
      hideCrosshair: () => set({ crosshairIndex: null }),
    };
  });
}
