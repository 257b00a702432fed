import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the one button named `name`, presses it, and renders what follows at once. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
