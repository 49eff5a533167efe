import { useRef } from 'react';
import { Platform, type GestureResponderHandlers } from 'react-native';

/**
 * LineChart positions its pointer by `locationX`. During a move, Android measures that from the view
 * now under the finger (see JSTouchDispatcher.kt), such as a range chip below the plot. These
 * handlers run before LineChart's, measure it from the plot, and never take the touch.
 */
export function usePlotTouchHandlers(): GestureResponderHandlers {
  const plotPageX = useRef(0);
  if (Platform.OS !== 'android') return {};

  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      plotPageX.current = nativeEvent.pageX - nativeEvent.locationX;
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent }) {
      nativeEvent.locationX = nativeEvent.pageX - plotPageX.current;
      return false;
    },
  };
}
