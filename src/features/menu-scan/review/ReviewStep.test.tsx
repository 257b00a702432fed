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
    { dishName: 'Migas taco', price: '3.75' },
  ]);
});

test.each([
  [{ isLowConfidence: true }, 'Hard to read. Please check the name and price.'],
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

test('saves an added line, leaving its kind to the server', async () => {
  await renderReview([MIGAS]);
  await pressButton('Add a line');
  await typeText('Dish, line 2', 'Iced tea');
  await typeText('Price, line 2', '2.25');

  expect(await saveLines()).toContainEqual({
    dishName: 'Iced tea',
    price: '2.25',
  });
});

test('does not send the scan’s classification as a choice', async () => {
  await renderReview([createMenuLine({ isSideOrDrink: true })]);

  expect(await saveLines()).toEqual([
    { dishName: 'Migas plate', price: '7.25' },
  ]);
});

test('sends each line’s section', async () => {
  await renderReview([{ ...MIGAS, section: 'Breakfast' }]);

  expect(await saveLines()).toMatchObject([{ section: 'Breakfast' }]);
});

test('renders one heading for the lines of a section', async () => {
  await renderReview(
    [MIGAS, POZOLE].map(line => ({ ...line, section: 'Plates' })),
  );

  expect(screen.getAllByText('Plates')).toHaveLength(1);
});

test('sends the menu’s vegetarian mark', async () => {
  await renderReview([createMenuLine({ isVegetarian: true })]);

  expect(await saveLines()).toMatchObject([{ isVegetarian: true }]);
});

test('a near match can be saved as the listed dish', async () => {
  await renderReview([createMenuLine({ dish: 'Tortas' })]);

  await pressButton('Use that name');

  expect(await saveLines()).toMatchObject([{ dishName: 'Torta' }]);
});

describe('a near match at the listed price', () => {
  const misreadLine = createMenuLine({ dish: 'Tarta', price: '8.00' });

  test('is saved as the listed dish by default', async () => {
    await renderReview([misreadLine]);

    expect(await saveLines()).toMatchObject([{ dishName: 'Torta' }]);
  });

  test('can be kept as another dish', async () => {
    await renderReview([misreadLine]);

    await pressButton('It’s another dish');

    expect(await saveLines()).toMatchObject([{ dishName: 'Tarta' }]);
  });
});

describe('a doubtful line', () => {
  const box = { centerX: 0, centerY: 0.1, width: 0.6, height: 0.02, angle: 0 };
  const doubtfulLine = { ...POZOLE, isLowConfidence: true, box };

  test('is listed before the others', async () => {
    await renderReview([MIGAS, doubtfulLine]);

    expect(screen.getByLabelText('Dish, line 1')).toHaveDisplayValue(
      'Pozole rojo',
    );
  });

  test('is counted in a heading', async () => {
    await renderReview([MIGAS, doubtfulLine]);

    expect(
      screen.getByRole('heading', { name: '1 line to check' }),
    ).toBeOnTheScreen();
  });

  test('is the only kind with a crop of the photo', async () => {
    await renderReview([{ ...MIGAS, box }, doubtfulLine]);

    expect(screen.getAllByLabelText(/in your photo$/)).toHaveLength(1);
  });

  test('keeps its crop while it is corrected', async () => {
    await renderReview([doubtfulLine]);

    await typeText('Price, line 1', '9');

    expect(screen.getByLabelText('Line 1 in your photo')).toBeOnTheScreen();
  });

  test('is ticked when its name is corrected', async () => {
    await renderReview([doubtfulLine]);

    await typeText('Dish, line 1', 'Pozole verde');

    expect(getTickBox('Pozole verde')).toBeChecked();
  });

  test('is ticked by Tick all', async () => {
    await renderReview([MIGAS, doubtfulLine]);

    await pressButton('Tick all');

    expect(await saveLines()).toHaveLength(2);
  });
});

describe('a line edited to an outlier', () => {
  async function saveOutlier() {
    await renderReview([
      MIGAS,
      POZOLE,
      createMenuLine({ dish: 'Mole', price: '12.50' }),
    ]);
    await typeText('Price, line 3', '1250');
    await pressButton('Save 3 prices');
    await screen.findByText('Is $1,250.00 right?');
  }

  test('is saved once confirmed', async () => {
    await saveOutlier();

    await pressButton('Yes, save $1,250.00');

    await waitFor(() => expect(getRequests(SAVE_ROUTE)).toHaveLength(1));
  });

  test('is not saved if the user goes back to change it', async () => {
    await saveOutlier();

    await pressButton('Change the price');

    await waitFor(() => expect(screen.queryByText(/right\?/)).toBeNull());
    expect(getRequests(SAVE_ROUTE)).toEqual([]);
  });
});

test('several outliers are confirmed together', async () => {
  const meals = [MIGAS, POZOLE].map(({ dish, price }) =>
    createMeal({ dishName: dish, currentPrice: price }),
  );
  await renderReview([MIGAS, POZOLE], meals);
  await typeText('Price, line 1', '72.50');
  await typeText('Price, line 2', '0.90');

  await pressButton('Save 2 prices');

  expect(
    await screen.findByText('Are these 2 prices right?'),
  ).toBeOnTheScreen();
});

test('ignores an added line that was left blank', async () => {
  await renderReview([MIGAS]);
  await pressButton('Add a line');

  expect(await saveLines()).toHaveLength(1);
});

test('the line being edited can be marked as a drink or side', async () => {
  await renderReview([MIGAS]);
  fireEvent(screen.getByLabelText('Dish, line 1'), 'focus');
  await act(async () =>
    fireEvent.press(
      screen.getByRole('radio', { name: 'Drink, side or dessert' }),
    ),
  );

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
      errorCode: 'offensive_text',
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
