import { use, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollLockContext } from '../ScreenScrollView';

/** After this much sideways movement the touch is a drag, and no longer scrolls the page. */
const DRAG_THRESHOLD = 8;

/** Tracks the chart's pointer. `crosshairIndex` is null while no finger is down. */
export function useCrosshair() {
  const setIsScrollLocked = use(ScrollLockContext);
  const [crosshairIndex, setCrosshairIndex] = useState<number | null>(null);
  const startX = useRef<number | null>(null);

  const handlePointerChange = useCallback(
    ({ pointerIndex, pointerX }: { pointerIndex: number; pointerX: number }) => {
      if (pointerIndex < 0) {
        startX.current = null;
        setCrosshairIndex(null);
        setIsScrollLocked(false);
        return;
      }
      startX.current ??= pointerX;
      setCrosshairIndex(pointerIndex);
      if (Math.abs(pointerX - startX.current) > DRAG_THRESHOLD) setIsScrollLocked(true);
    },
    [setIsScrollLocked],
  );

  useEffect(() => () => setIsScrollLocked(false), [setIsScrollLocked]);

  return { crosshairIndex, handlePointerChange };
}
