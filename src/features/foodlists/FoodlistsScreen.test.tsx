import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createFoodlist,
  createFoodlistItem,
  createFoodlistPage,
} from '../../test/factories/foodlists';
import { createCity } from '../../test/factories/nearby';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  type MockRoutes,
} from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { FoodlistsScreen } from './FoodlistsScreen';

function renderScreen(api: MockRoutes = {}, { isSignedIn = true } = {}) {
  return renderWithProviders(<FoodlistsScreen />, {
    city: createCity(),
    user: isSignedIn ? createCurrentUser() : undefined,
    api: { 'GET /foodlists': createFoodlistPage(createFoodlist()), ...api },
  });
}

test('shows a card with its map, tag and counts', async () => {
  await renderScreen();

  expect(await screen.findByTestId('foodlist-card')).toHaveTextContent(
    /Best tacos.*Official.*2 places · 3 followers/,
  );
  expect(
    screen.getByTestId('map', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("draws every pin on a card's map", async () => {
  const items = Array.from({ length: 12 }, (_, index) =>
    createFoodlistItem(`Stall ${index}`),
  );
  await renderScreen({
    'GET /foodlists': createFoodlistPage(createFoodlist({ items })),
  });

  const map = await screen.findByTestId('map', { includeHiddenElements: true });

  expect(map.children).toHaveLength(12);
});

test('opens a list from its card', async () => {
  const { onNavigate } = await renderScreen();

  fireEvent.press(await screen.findByText('Best tacos'));

  expect(onNavigate).toHaveBeenCalledWith('Foodlist', { listId: 'tacos' });
});

test('shows a follow before the server responds', async () => {
  let sendResponse = () => {};
  const mockResponse = new Promise<void>(resolve => (sendResponse = resolve));
  await renderScreen({ 'PUT /foodlists/tacos/follow': mockResponse });

  fireEvent.press(await screen.findByLabelText('Follow Best tacos'));

  expect(await screen.findByLabelText('Unfollow Best tacos')).toBeOnTheScreen();
  expect(screen.getByText(/4 followers/)).toBeOnTheScreen();
  // A mutation that never settles would keep a timer running after the test.
  await act(async () => sendResponse());
});

test('reverts a follow that fails with an error message', async () => {
  await renderScreen({
    'PUT /foodlists/tacos/follow': createErrorResponse(429, 'rate_limited'),
  });

  fireEvent.press(await screen.findByLabelText('Follow Best tacos'));

  expect(
    await screen.findByText(/Your Saved lists weren’t changed/),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText('Follow Best tacos')).toBeOnTheScreen();
});

test('names the city of a saved list from elsewhere', async () => {
  const list = createFoodlist({
    city: createCity({ id: '2267057', name: 'Lisbon' }),
  });
  await renderScreen({ 'GET /me/foodlists': createFoodlistPage(list) });

  fireEvent.press(await screen.findByRole('tab', { name: 'Saved lists' }));

  expect(await screen.findByText(/Lisbon · 2 places/)).toBeOnTheScreen();
});

test('prompts a guest to sign in for Saved lists', async () => {
  const { onNavigate } = await renderScreen({}, { isSignedIn: false });

  fireEvent.press(await screen.findByRole('tab', { name: 'Saved lists' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'follow' });
  expect(getRequests('GET /me/foodlists')).toEqual([]);
});

test('shows a message when a city has no lists', async () => {
  await renderScreen({ 'GET /foodlists': createFoodlistPage() });

  expect(
    await screen.findByText('No Foodlists in Austin yet'),
  ).toBeOnTheScreen();
});

test('loads the lists on Retry after an error', async () => {
  await renderScreen({
    'GET /foodlists': createErrorResponse(503, 'service_unavailable'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  mockApi({ 'GET /foodlists': createFoodlistPage(createFoodlist()) });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Best tacos')).toBeOnTheScreen();
});

test('keeps the cards under a banner when offline', async () => {
  const { services } = await renderScreen();
  await screen.findByText('Best tacos');

  act(() => services.connectivity.setConnected(false));

  await waitFor(() =>
    expect(screen.getByText(/Lists as of/)).toBeOnTheScreen(),
  );
  expect(screen.getByText('Best tacos')).toBeOnTheScreen();
});
