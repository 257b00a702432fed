import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';
import { createTestServices } from './test/createTestServices';
import { getRequests } from './test/mockApi';

test('a render error shows a screen that restarts the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getGradientStyle = jest.fn((): object => {
    throw new Error('getGradientStyle failed');
  });
  render(<App services={{ ...createTestServices(), getGradientStyle }} />);
  await screen.findByText('Something went wrong');

  getGradientStyle.mockReturnValue({});
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByText('Use my location')).toBeOnTheScreen();
});

test('a list link on first launch opens the list above onboarding', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('fairplate://lists/list-1');
  render(<App services={createTestServices()} />);

  // The loading state has a Back button of its own, which unmounts when the request fails.
  await screen.findByRole('button', { name: 'Retry' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(getRequests('GET /foodlists/list-1')).toHaveLength(1);
  expect(await screen.findByText('Use my location')).toBeOnTheScreen();
});
