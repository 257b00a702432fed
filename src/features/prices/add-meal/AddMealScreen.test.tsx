import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  TEST_PHOTO,
  TEST_POSITION,
} from '../../../test/createTestServices';
import { createCity } from '../../../test/factories/nearby';
import {
  createNearestRestaurant,
  createSpottedMeal,
} from '../../../test/factories/prices';
import {
  createPricePayload,
  createPriceReportResult,
  NEW_RESTAURANT,
  storeQueue,
} from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
} from '../../../test/mockApi';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { AddMealScreen } from './AddMealScreen';

const POST_PRICE = 'POST /price-reports';
const user = createCurrentUser();

function renderAddMeal({
  distanceMeters = 40,
  accuracyMeters = 20,
  restaurantCity = createCity(),
  params = {},
  isConnected = true,
} = {}) {
  const restaurant = {
    ...createNearestRestaurant('Taquería Doña Luz', distanceMeters),
    id: 'taqueria',
  };
  const services = createTestServices();
  services.connectivity.setConnected(isConnected);
  services.location.getCurrentPosition.mockResolvedValue({
    status: 'granted',
    position: TEST_POSITION,
    accuracyMeters,
  });
  return renderWithProviders(<AddMealScreen route={{ params }} />, {
    user,
    services,
    city: createCity(),
    position: TEST_POSITION,
    api: {
      'GET /restaurants': { items: [restaurant] },
      'GET /restaurants/taqueria': {
        ...restaurant,
        city: restaurantCity,
        meals: [createSpottedMeal()],
      },
      [POST_PRICE]: createPriceReportResult(),
    },
  });
}

async function renderAtRestaurant(
  options?: Parameters<typeof renderAddMeal>[0],
) {
  const rendered = await renderAddMeal(options);
  await screen.findByRole('button', { name: 'Migas plate' });
  return rendered;
}

async function fillMeal(dishName: string, price: string) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Dish'), dishName);
    fireEvent.changeText(screen.getByLabelText('Price you paid'), price);
  });
}

async function pressChoice(label: string) {
  await act(async () => fireEvent.press(screen.getByText(label)));
}

async function saveAndGetBody() {
  await pressButton('Save price');
  await waitFor(() => expect(getRequests(POST_PRICE)).toHaveLength(1));
  return getRequests(POST_PRICE)[0]?.body;
}

describe('preselection', () => {
  test('a restaurant within 100 m of an accurate position is preselected', async () => {
    await renderAddMeal({ distanceMeters: 99, accuracyMeters: 100 });

    expect(await screen.findByText('Nearest to you · 320 ft')).toBeVisible();
  });

  test.each([
    ['the restaurant is 101 m away', { distanceMeters: 101 }],
    ['the position is accurate to 101 m', { accuracyMeters: 101 }],
  ])('nothing is preselected if %s', async (_, options) => {
    await renderAddMeal(options);
    await screen.findByText('Where did you eat?');

    await pressButton('Save price');

    expect(await screen.findByText('Choose a restaurant.')).toBeVisible();
  });

  test('the currency is that of the restaurant that opened the form', async () => {
    await renderAtRestaurant({
      distanceMeters: 3000,
      restaurantCity: createCity({ currency: 'MXN' }),
      params: { restaurantId: 'taqueria' },
    });

    expect(screen.getByText('MXN')).toBeVisible();
  });
});

test('saves the cleaned input', async () => {
  await renderAtRestaurant();
  await fillMeal('  Pad  thai ', '8,5');

  expect(await saveAndGetBody()).toMatchObject({
    restaurantId: 'taqueria',
    dishName: 'Pad thai',
    price: '8.50',
  });
});

test('saving opens the saved sheet', async () => {
  const { onNavigate } = await renderAtRestaurant();
  await fillMeal('Pad thai', '8');

  await pressButton('Save price');

  await waitFor(() => expect(onNavigate.mock.calls[0]?.[0]).toBe('PriceSaved'));
});

test('a double tap on Save sends one report', async () => {
  const { onNavigate } = await renderAtRestaurant();
  await fillMeal('Pad thai', '8');
  const saveButton = screen.getByRole('button', { name: 'Save price' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(getRequests(POST_PRICE)).toHaveLength(1);
});

test.each([
  ['🌮 !', '8', 'Enter the name of the dish.'],
  ['a'.repeat(81), '8', 'Keep the name to 80 characters or fewer.'],
  [
    'Tacos 512 555 0142',
    '8',
    'Leave web addresses and phone numbers out of the name.',
  ],
  ['Pad thai', '10000.01', 'The price can’t be more than $10,000.'],
])('rejects the dish %j at %j with its cause', async (dish, price, message) => {
  await renderAtRestaurant();
  await fillMeal(dish, price);

  await pressButton('Save price');

  expect(await screen.findByText(message)).toBeVisible();
  expect(getRequests(POST_PRICE)).toEqual([]);
});

test('a suggested dish fills the name', async () => {
  await renderAtRestaurant();

  await pressButton('Migas plate');

  expect(screen.getByLabelText('Dish')).toHaveDisplayValue('Migas plate');
});

test('an equal price names its reporter', async () => {
  await renderAtRestaurant();

  await pressButton('Migas plate');
  fireEvent.changeText(screen.getByLabelText('Price you paid'), '7.25');

  expect(await screen.findByText('Same price as theo reported.')).toBeVisible();
});

test('a price that could be misread shows how it will be saved', async () => {
  await renderAtRestaurant();

  await fillMeal('Pad thai', '8,500');

  expect(await screen.findByText('Saves as $8,500.00')).toBeVisible();
});

describe('an outlier', () => {
  async function saveOutlier() {
    await renderAtRestaurant();
    await fillMeal('MIGAS PLATE', '85');
    await pressButton('Save price');
    await screen.findByText('Is $85.00 right?');
  }

  test('is saved once confirmed', async () => {
    await saveOutlier();

    await pressButton('Yes, save $85.00');

    await waitFor(() =>
      expect(getRequests(POST_PRICE)).toMatchObject([
        { body: { price: '85.00' } },
      ]),
    );
  });

  test('is not saved if the dialog is cancelled', async () => {
    await saveOutlier();

    await pressButton('Change the price');

    await waitFor(() =>
      expect(screen.queryByText(/right\?/)).not.toBeOnTheScreen(),
    );
    expect(getRequests(POST_PRICE)).toEqual([]);
  });
});

describe('against the city’s reference price', () => {
  const restaurantCity = createCity({ referencePrice: '9.00' });

  test.each(['0.01', '950'])(
    'a new dish at %s requires confirmation',
    async price => {
      await renderAtRestaurant({ restaurantCity });
      await fillMeal('Burrito', price);

      await pressButton('Save price');

      expect(await screen.findByText(/usually about \$9.00/)).toBeOnTheScreen();
    },
  );

  test('confirmation is required offline too', async () => {
    const { services } = await renderAtRestaurant({ restaurantCity });
    act(() => services.connectivity.setConnected(false));
    await fillMeal('Burrito', '0.01');

    await pressButton('Save price');

    expect(await screen.findByText('Is $0.01 right?')).toBeOnTheScreen();
  });

  test('a dish chosen as a side requires none', async () => {
    await renderAtRestaurant({ restaurantCity });
    await fillMeal('Ranch', '0.50');
    await pressChoice('Drink, side or dessert');

    expect(await saveAndGetBody()).toMatchObject({ price: '0.50' });
  });
});

describe('choices', () => {
  test.each(['Mango lassi', 'Migas plate'])(
    'none is sent for %j unless the user chose',
    async dishName => {
      await renderAtRestaurant();
      await fillMeal(dishName, '7');

      const fields = Object.keys((await saveAndGetBody()) as object);

      expect(fields.filter(field => field.startsWith('is'))).toEqual([]);
    },
  );

  test.each([
    ['A meal', { isSideOrDrink: false }],
    ['Drink, side or dessert', { isSideOrDrink: true }],
    ['Vegetarian', { isVegetarian: true }],
  ])('%j sends %j', async (label, fields) => {
    await renderAtRestaurant();
    await fillMeal('Fries', '3');
    await pressChoice(label);

    expect(await saveAndGetBody()).toMatchObject(fields);
  });

  test.each([
    ['A meal', 'isSideOrDrink'],
    ['Vegetarian', 'isVegetarian'],
  ])('a second tap on %j withdraws the choice', async (label, field) => {
    await renderAtRestaurant();
    await fillMeal('Fries', '3');
    await pressChoice(label);
    await pressChoice(label);

    expect(await saveAndGetBody()).not.toHaveProperty(field);
  });

  test('a listed dish shows its stored kind', async () => {
    await renderAtRestaurant();

    await fillMeal('Migas plate', '7');

    expect(screen.getByRole('radio', { name: 'A meal' })).toBeChecked();
  });

  test('the user’s choice is kept when the name changes', async () => {
    await renderAtRestaurant();
    await fillMeal('Fries', '3');
    await pressChoice('A meal');
    await fillMeal('Loaded fries', '9');

    expect(await saveAndGetBody()).toMatchObject({ isSideOrDrink: false });
  });
});

test('a near match can be saved as the listed dish', async () => {
  await renderAtRestaurant();
  await fillMeal('Migas plates', '7');

  await pressButton('Use that name');

  expect(await saveAndGetBody()).toMatchObject({ dishName: 'Migas plate' });
});

describe('a rejection', () => {
  async function saveRejectedDish() {
    await renderAtRestaurant();
    mockApi({
      [POST_PRICE]: createErrorResponse(422, 'offensive_text', {
        fieldErrors: { dishName: 'contains an offensive word' },
      }),
    });
    await fillMeal('Rude dish', '8');
    await pressButton('Save price');
    return screen.findByText(/words we don’t allow/);
  }

  test('renders its reason', async () => {
    expect(await saveRejectedDish()).toBeVisible();
  });

  test('keeps the input', async () => {
    await saveRejectedDish();

    expect(screen.getByLabelText('Dish')).toHaveDisplayValue('Rude dish');
  });

  test('of a new restaurant’s name renders its reason', async () => {
    await renderAddMeal({ params: { restaurant: NEW_RESTAURANT } });
    mockApi({
      'POST /restaurants': createErrorResponse(422, 'offensive_text', {
        fieldErrors: { name: 'contains an offensive word' },
      }),
    });
    await fillMeal('Pad thai', '8');

    await pressButton('Save price');

    expect(await screen.findByText(/words we don’t allow/)).toBeVisible();
  });
});

test('closing a filled form requires confirmation', async () => {
  await renderAtRestaurant();
  await fillMeal('Pad thai', '8');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you’ve entered?')).toBeVisible();
});

test('editing a rejected entry sends it again with the correction', async () => {
  await storeQueue(user.id, [
    {
      payload: createPricePayload({ price: '6.50' }),
      status: 'rejected',
      errorCode: 'offensive_text',
    },
  ]);
  await renderAddMeal({ params: { editedClientId: 'entry-1' } });

  fireEvent.changeText(await screen.findByDisplayValue('Falafel wrap'), 'Wrap');

  expect(await saveAndGetBody()).toMatchObject({
    restaurantId: 'restaurant-1',
    dishName: 'Wrap',
    price: '6.50',
  });
});

test('an edited entry keeps its photo if it is sent while the form is open', async () => {
  const POST_PHOTO = 'POST /restaurants/restaurant-1/photos';
  await storeQueue(user.id, [
    { payload: createPricePayload({ photo: TEST_PHOTO }) },
  ]);
  const { services } = await renderAddMeal({
    params: { editedClientId: 'entry-1' },
    isConnected: false,
  });
  await screen.findByDisplayValue('Falafel wrap');
  mockApi({ [POST_PHOTO]: { id: 'photo-1' } });
  await act(async () => services.connectivity.setConnected(true));
  await waitFor(() => expect(getRequests(POST_PHOTO)).toHaveLength(1));

  await pressButton('Save price');

  await waitFor(() => expect(getRequests(POST_PHOTO)).toHaveLength(2));
});

describe('closing the form while it saves', () => {
  async function saveAndClose(response: object) {
    const { onNavigate } = await renderAtRestaurant();
    let sendResponse = () => {};
    const pendingResponse = new Promise(resolve => {
      sendResponse = () => resolve(response);
    });
    mockApi({ [POST_PRICE]: pendingResponse });
    await fillMeal('Torta', '8');
    await pressButton('Save price');
    await waitFor(() => expect(getRequests(POST_PRICE)).toHaveLength(1));
    await pressButton('Close');
    sendResponse();
    return onNavigate;
  }

  test('does not replace the screen underneath with the saved sheet', async () => {
    const onNavigate = await saveAndClose(createPriceReportResult());

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('reports a rejection', async () => {
    await saveAndClose(createErrorResponse(422, 'offensive_text'));

    expect(
      await screen.findByText(/A price couldn’t be sent/),
    ).toBeOnTheScreen();
  });
});
