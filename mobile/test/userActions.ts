import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

/** Presses the last button with this name, which is the one in an open sheet or dialog. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the deep link `path` in the running app. */
export function openDeepLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url: `hongpan://${path}` }));
}

/** Sends the event of Android's back, or of a swipe-back that the top screen prevents on iOS. */
export function goBack() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
}
