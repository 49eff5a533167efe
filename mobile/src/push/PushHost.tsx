import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOpenInstrument } from '../navigation/useOpenInstrument';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePushSummary } from './usePushSummary';

/** Opens the instrument of a tapped system notification, and announces each new banner once. */
export function PushHost() {
  const { pushService } = useRuntime();
  const openInstrument = useOpenInstrument();
  const bannerTitle = usePushSummary()?.title;

  const handleSystemPress = useEffectEvent(openInstrument);
  useEffect(() => pushService.onPress(({ symbol }) => handleSystemPress(symbol)), [pushService]);

  useEffect(() => {
    if (bannerTitle) AccessibilityInfo.announceForAccessibility(bannerTitle);
  }, [bannerTitle]);

  return null;
}
