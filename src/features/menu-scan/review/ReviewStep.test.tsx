import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiClient } from '../../../api/client';
import { createMeal } from '../../../test/factories/nearby';
import { EXISTING_RESTAURANT, storeQueue } from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import {
  createMenuLine,
  renderMenuScan,
  SAVE_ROUTE,
  takePhoto,
} from '../../../test/menuScan';
import {
  createErrorResponse,
  getRequests,
  mockApi,
} from '../../../test/mockApi';
import { pressButton } from '../../../test/pressButton';

const MIGAS = createMenuLine();
const POZOLE = createMenuLine({ dish: 'Pozole rojo', price: '9.00' });

async function renderReview(
  lines = [MIGAS, POZOLE],
  meals = [createMeal({ dishName: 'Torta', currentPrice: '8.00' })],
) {
  const rendered = await renderMenuScan({ scan: { lines }, meals });
  await waitFor(() =>
    expect(getRequests('GET /restaurants/restaurant-1')).toHaveLength(1),
  );
  await takePhoto();
  await screen.findByText('Check the menu');
  return rendered;
}

function getTickBox(dishName: string) {
  return screen.getByRole('checkbox', { name: `Save ${dishName}` });
}

async function typeText(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function saveLines() {
  await pressButton(/^Save \d/);
  await waitFor(() => expect(getRequests(SAVE_ROUTE)).toHaveLength(1));
  return (getRequests(SAVE_ROUTE)[0]?.body as { lines: object[] }).lines;
}

test('saves only the ticked lines, in one request', async () => {
  await renderReview();
  fireEvent.press(getTickBox('Migas plate'));

  expect(await saveLines()).toMatchObject([{ dishName: 'Pozole rojo' }]);
});

test('saves a corrected name and price in their clean form', async () => {
  await renderReview([MIGAS]);
  await typeText('Dish, line 1', '  Migas   taco ');
  await typeText('Price, line 1', '3,75');

  expect(await saveLines()).toEqual([
    { dishName: 'Migas taco', price: '3.75', isSideOrDrink: false },
  ]);
});

test.each([
  [{ isLowConfidence: true }, 'Hard to read. Please check this price.'],
  [{ isOutlier: true }, 'Far from the other prices. Please check it.'],
  [{ price: '80.00' }, 'Far from the listed price. Please check it.'],
])(
  'a line with %j starts unticked, with its reason',
  async (overrides, reason) => {
    await renderReview([createMenuLine({ dish: 'Torta', ...overrides })]);

    expect(getTickBox('Torta')).not.toBeChecked();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  },
);

test('correcting a flagged price ticks its line', async () => {
  await renderReview([createMenuLine({ price: '81.50', isOutlier: true })]);
  await typeText('Price, line 1', '8.50');

  expect(getTickBox('Migas plate')).toBeChecked();
});

test('a name that was read twice starts ticked once', async () => {
  await renderReview([MIGAS, { ...MIGAS, price: '9.00' }]);

  expect(await saveLines()).toMatchObject([{ price: '7.25' }]);
});

test('rejects two ticked lines with one name', async () => {
  await renderReview();
  await typeText('Dish, line 2', 'MIGAS  plate');
  await pressButton('Save 2 prices');

  expect(
    await screen.findByText(/^Another ticked line has this name/),
  ).toBeOnTheScreen();
  expect(getRequests(SAVE_ROUTE)).toEqual([]);
});

test('unticking the first of two lines with one name clears the error on the second', async () => {
  await renderReview();
  await typeText('Dish, line 2', 'MIGAS PLATE');
  await pressButton('Save 2 prices');
  await screen.findByText(/^Another ticked line/);
  await act(async () => fireEvent.press(getTickBox('Migas plate')));

  expect(screen.queryByText(/^Another ticked line/)).toBeNull();
});

test('rejects an invalid price on a ticked line', async () => {
  await renderReview();
  await typeText('Price, line 1', '0');
  await pressButton('Save 2 prices');

  expect(
    await screen.findByText('The price must be more than 0.'),
  ).toBeOnTheScreen();
});

test('ignores an invalid price on an unticked line', async () => {
  await renderReview();
  await typeText('Price, line 1', '0');
  fireEvent.press(getTickBox('Migas plate'));

  expect(await saveLines()).toHaveLength(1);
});

test('saves an added line, with "Drink or side" preset from its name', async () => {
  await renderReview([MIGAS]);
  await pressButton('Add a line');
  await typeText('Dish, line 2', 'Iced tea');
  await typeText('Price, line 2', '2.25');

  expect(await saveLines()).toContainEqual({
    dishName: 'Iced tea',
    price: '2.25',
    isSideOrDrink: true,
  });
});

test('ignores an added line that was left blank', async () => {
  await renderReview([MIGAS]);
  await pressButton('Add a line');

  expect(await saveLines()).toHaveLength(1);
});

test('the line being edited can be marked as a drink or side', async () => {
  await renderReview([MIGAS]);
  fireEvent(screen.getByLabelText('Dish, line 1'), 'focus');
  fireEvent(screen.getByLabelText('Drink or side'), 'valueChange', true);

  expect(await saveLines()).toMatchObject([{ isSideOrDrink: true }]);
});

test('cannot save once every line is unticked', async () => {
  await renderReview();
  await pressButton('Untick all');

  expect(
    screen.getByRole('button', { name: 'Tick a line to save' }),
  ).toBeDisabled();
});

test('marks the line that the server rejected, past an unticked one', async () => {
  await renderReview();
  mockApi({
    [SAVE_ROUTE]: createErrorResponse(422, 'offensive_text', {
      fieldErrors: { 'lines.0.dishName': 'offensive' },
    }),
  });
  fireEvent.press(getTickBox('Migas plate'));
  await pressButton('Save 1 price');

  // An unticked line shows no error, so this one is on the second line.
  expect(await screen.findByText(/words we don’t allow/)).toBeOnTheScreen();
});

test('requires confirmation before leaving', async () => {
  await renderReview();
  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Discard' }),
  ).toBeOnTheScreen();
});

test('corrects a menu that the queue holds as rejected', async () => {
  const lines = [
    { dishName: 'Migas plate', price: '7.25', isSideOrDrink: false },
  ];
  await storeQueue(createCurrentUser().id, [
    {
      status: 'rejected',
      payload: { kind: 'menuLines', restaurant: EXISTING_RESTAURANT, lines },
    },
  ]);
  await renderMenuScan({ params: { editedClientId: 'entry-1' } });
  await typeText('Price, line 1', '7.75');

  expect(await saveLines()).toMatchObject([{ price: '7.75' }]);
});

test('saving after the session ended requires sign-in', async () => {
  const { onNavigate, services } = await renderReview();
  mockApi({ 'GET /me': createErrorResponse(401, 'unauthorized') });
  await act(() => apiClient.get('/me').catch(() => {}));
  await waitFor(() =>
    expect(services.secureStore.deleteSessionToken).toHaveBeenCalled(),
  );

  await pressButton('Save 2 prices');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'addPrice' });
});

test('the lines outlast an ended session', async () => {
  const { services } = await renderReview();
  mockApi({ 'GET /me': createErrorResponse(401, 'unauthorized') });
  await act(() => apiClient.get('/me').catch(() => {}));
  await waitFor(() =>
    expect(services.secureStore.deleteSessionToken).toHaveBeenCalled(),
  );

  await pressButton('Save 2 prices');

  expect(getTickBox('Migas plate')).toBeChecked();
});
