import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, useColorScheme } from 'react-native';
import { App } from './App';
import { createTestServices, TEST_API_URL } from './test/createTestServices';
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

  expect(await screen.findByText('Continue')).toBeOnTheScreen();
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
  expect(await screen.findByText('Continue')).toBeOnTheScreen();
});

test.each([
  [`${TEST_API_URL}/lists/list-1`, 'GET /foodlists/list-1'],
  [`${TEST_API_URL}/places/restaurant-1`, 'GET /restaurants/restaurant-1'],
  ['fairplate://restaurants/restaurant-1', 'GET /restaurants/restaurant-1'],
])('the link %s opens its screen', async (url, expectedRoute) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  render(<App services={createTestServices()} />);

  await screen.findByRole('button', { name: 'Retry' });

  expect(getRequests(expectedRoute)).toHaveLength(1);
});

test.each([
  ['light', 'dark'],
  ['dark', 'light'],
] as const)(
  'in the %s theme a plain screen has a %s status bar',
  async (scheme, expected) => {
    jest.mocked(useColorScheme).mockReturnValue(scheme);
    render(<App services={createTestServices()} />);

    fireEvent.press(await screen.findByText('Pick a city instead'));

    const routeViews = screen.UNSAFE_root.findAll(node =>
      /^RNS(Modal)?Screen$/.test(String(node.type)),
    );
    expect(routeViews.map(view => view.props.statusBarStyle)).toEqual([
      'light',
      expected,
    ]);
  },
);
