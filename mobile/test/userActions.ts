import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button with this name, which is the one in an open sheet or dialog. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
