import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the one button named `name`, and presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
