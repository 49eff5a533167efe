import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** An error beside the control that caused it. Screen readers announce it. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
