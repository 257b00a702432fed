import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { SignInReason } from '../../context/useRequireUser';
import {
  createTestServices,
  TEST_API_URL,
} from '../../test/createTestServices';
import { createCity } from '../../test/factories/nearby';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SignInScreen } from './SignInScreen';
import { REDIRECT_PREFIX } from './webSignIn';

const SIGNED_IN = { status: 'signed_in', token: 'new-token' };
const USERNAME_REQUIRED = {
  status: 'username_required',
  registrationToken: 'registration',
};
const DELIVERY = { phone: '+1 512 555 0123', resendAfterSeconds: 30 };
const COUNTRIES = [
  {
    countryCode: 'IN',
    name: 'India',
    callingCode: '+91',
    exampleNumber: '081234 56789',
  },
  {
    countryCode: 'US',
    name: 'United States',
    callingCode: '+1',
    exampleNumber: '(201) 555-0123',
  },
];

function renderSignIn(
  api: MockRoutes = {},
  services = createTestServices(),
  reason?: SignInReason,
) {
  return renderWithProviders(<SignInScreen route={{ params: { reason } }} />, {
    city: createCity(),
    services,
    api: {
      'GET /auth/options': {
        providers: ['apple', 'google', 'whatsapp', 'email'],
      },
      'GET /auth/phone-countries': { items: COUNTRIES },
      'POST /auth/whatsapp/codes': DELIVERY,
      'GET /username-status': { status: 'available' },
      'GET /me': createCurrentUser(),
      ...api,
    },
  });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function createRedirect(startUrl: string, parameter: string) {
  return `${REDIRECT_PREFIX}?${parameter}&${/state=\w+/.exec(startUrl)![0]}`;
}

async function expectSignedIn({
  services,
  navigation,
}: Awaited<ReturnType<typeof renderSignIn>>) {
  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  expect(await services.secureStore.getSessionToken()).toBe('new-token');
}

async function openCodeStep(api: MockRoutes) {
  const result = await renderSignIn(api);
  await pressButton('Continue with WhatsApp');
  await typeText('Phone number', '512 555 0123');
  await pressButton('Send code');
  await screen.findByText(DELIVERY.phone);
  return result;
}

describe('the providers', () => {
  test('names the action that asked for sign-in', async () => {
    await renderSignIn({}, undefined, 'addPrice');

    expect(await screen.findByText('Sign in to add a price')).toBeOnTheScreen();
  });

  test('offers only those that the server and the phone both support', async () => {
    const services = createTestServices();
    services.appleSignIn.isSupported = false;
    await renderSignIn(
      { 'GET /auth/options': { providers: ['apple', 'email'] } },
      services,
    );

    expect(await screen.findByText(/^Continue with/)).toHaveTextContent(
      'Continue with email',
    );
  });

  test('offers Retry when they cannot be loaded', async () => {
    await renderSignIn({
      'GET /auth/options': createErrorResponse(503, 'service_unavailable'),
    });
    await screen.findByText('Retry');
    mockApi({ 'GET /auth/options': { providers: ['email'] } });

    await pressButton('Retry');

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  test('opens the terms on the service', async () => {
    const { services } = await renderSignIn();

    fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

    expect(services.links.openUrl).toHaveBeenCalledWith(
      `${TEST_API_URL}/terms`,
    );
  });
});

describe('Apple', () => {
  test('stores the token and closes', async () => {
    const result = await renderSignIn({ 'POST /auth/apple': SIGNED_IN });

    await pressButton('Continue with Apple');

    await expectSignedIn(result);
  });

  test('shows that a dismissed sheet cancelled the sign-in', async () => {
    const { services } = await renderSignIn();
    services.appleSignIn.requestCredential.mockResolvedValue(null);

    await pressButton('Continue with Apple');

    expect(await screen.findByText(/was cancelled/)).toBeOnTheScreen();
  });
});

describe('Google', () => {
  test("exchanges the redirect's code with the verifier", async () => {
    const result = await renderSignIn({ 'POST /auth/exchange': SIGNED_IN });
    result.services.authBrowser.openSession.mockImplementation(async url =>
      createRedirect(url, 'code=abc'),
    );

    await pressButton('Continue with Google');

    await expectSignedIn(result);
    expect(getRequests('POST /auth/exchange')[0]?.body).toEqual({
      code: 'abc',
      codeVerifier: expect.stringMatching(/^\w{64}$/),
    });
  });

  test('explains an outage', async () => {
    const { services } = await renderSignIn();
    services.authBrowser.openSession.mockImplementation(async url =>
      createRedirect(url, 'error=provider_unavailable'),
    );

    await pressButton('Continue with Google');

    expect(await screen.findByText(/isn’t responding/)).toBeOnTheScreen();
  });
});

describe('email', () => {
  async function openEmailCodeStep(codeResponse: object) {
    const result = await renderSignIn({
      'POST /auth/exchange': {
        status: 'email_code_required',
        email: 'sam@example.test',
      },
    });
    await pressButton('Continue with email');
    const webView = await screen.findByTestId('web-view');
    fireEvent(
      webView,
      'redirect',
      createRedirect(webView.props.url, 'code=abc'),
    );
    await screen.findByText('sam@example.test');
    mockApi({ 'POST /auth/exchange': codeResponse });
    return result;
  }

  test('sends the exchange code and the emailed code together', async () => {
    const result = await openEmailCodeStep(SIGNED_IN);

    await typeText('6-digit code', '042517');

    await expectSignedIn(result);
    expect(getRequests('POST /auth/exchange')[1]?.body).toMatchObject({
      code: 'abc',
      emailCode: '042517',
    });
  });

  test('offers to start again when the exchange code has expired', async () => {
    await openEmailCodeStep(createErrorResponse(422, 'sign_in_expired'));
    await typeText('6-digit code', '042517');

    await pressButton('Start again');

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  test('loads the page again on Retry', async () => {
    await renderSignIn();
    await pressButton('Continue with email');
    fireEvent(await screen.findByTestId('web-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});

describe('WhatsApp', () => {
  test('keeps the typed number while another country is picked', async () => {
    await renderSignIn();
    await pressButton('Continue with WhatsApp');
    await typeText('Phone number', '98765 43210');
    await pressButton('Country: United States');
    await pressButton(/India/);

    await pressButton('Send code');

    await screen.findByText('Enter your code');
    expect(getRequests('POST /auth/whatsapp/codes')[0]?.body).toEqual({
      phone: '98765 43210',
      countryCode: 'IN',
    });
  });

  test('submits a pasted code without a tap', async () => {
    const result = await openCodeStep({ 'POST /auth/whatsapp': SIGNED_IN });

    await typeText('6-digit code', '042 517');

    await expectSignedIn(result);
  });

  test.each([
    ['wrong_code', /isn’t right/],
    ['code_expired', /has expired/],
    ['too_many_attempts', /Too many wrong tries/],
  ] as const)('explains %s and clears the code', async (code, message) => {
    await openCodeStep({
      'POST /auth/whatsapp': createErrorResponse(422, code),
    });

    await typeText('6-digit code', '042517');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code when the connection fails', async () => {
    await openCodeStep({ 'POST /auth/whatsapp': NETWORK_ERROR });

    await typeText('6-digit code', '042517');

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('042517');
  });

  test('offers a new code at once after too many attempts', async () => {
    await openCodeStep({
      'POST /auth/whatsapp': createErrorResponse(429, 'too_many_attempts'),
    });

    await typeText('6-digit code', '042517');

    expect(
      await screen.findByRole('button', { name: 'Send a new code' }),
    ).toBeOnTheScreen();
  });

  test('counts down again after a new code', async () => {
    await openCodeStep({
      'POST /auth/whatsapp/codes': { ...DELIVERY, resendAfterSeconds: 0 },
    });
    mockApi({ 'POST /auth/whatsapp/codes': DELIVERY });

    await pressButton('Send a new code');

    expect(
      await screen.findByText(/^Send a new code in \d+ s$/),
    ).toBeOnTheScreen();
  });
});

describe('the username step', () => {
  async function openUsernameStep(api: MockRoutes = {}) {
    const result = await renderSignIn({
      'POST /auth/apple': USERNAME_REQUIRED,
      ...api,
    });
    await pressButton('Continue with Apple');
    return result;
  }

  test('creates the account with the username, food friend and city', async () => {
    const result = await openUsernameStep({
      'POST /auth/registrations': { token: 'new-token' },
    });
    await typeText('Username', '@sam_eats ');
    fireEvent.press(screen.getByRole('radio', { name: 'Taco' }));

    await pressButton('Create account');

    await expectSignedIn(result);
    expect(getRequests('POST /auth/registrations')[0]?.body).toEqual({
      registrationToken: 'registration',
      clientId: expect.any(String),
      username: 'sam_eats',
      foodFriend: 'taco',
      cityId: createCity().id,
    });
  });

  test.each([
    ['sa', 'Use at least 3 characters.'],
    ['s'.repeat(21), 'Use 20 characters or fewer.'],
    ['josé', /Use only letters A to Z/],
  ])('rejects %s without a request', async (username, message) => {
    await openUsernameStep();
    await typeText('Username', username);

    await pressButton('Create account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getRequests('POST /auth/registrations')).toEqual([]);
  });

  test('shows that a username is taken while it is typed', async () => {
    await openUsernameStep({ 'GET /username-status': { status: 'taken' } });

    await typeText('Username', 'maya');

    expect(
      await screen.findByText('Someone already has that username.'),
    ).toBeOnTheScreen();
  });

  async function loseRegistrationResponse() {
    const result = await openUsernameStep({
      'POST /auth/registrations': NETWORK_ERROR,
    });
    await typeText('Username', 'sam_eats');
    await screen.findByText('sam_eats is available.');
    await pressButton('Create account');
    await screen.findByText(/offline/);
    return result;
  }

  test('retries a lost registration with the same clientId', async () => {
    const result = await loseRegistrationResponse();
    mockApi({ 'POST /auth/registrations': { token: 'new-token' } });

    await pressButton('Create account');

    await expectSignedIn(result);
    const [first, second] = getRequests('POST /auth/registrations');
    expect(second?.body).toEqual(first?.body);
  });

  test('stops checking the username of a lost registration', async () => {
    await loseRegistrationResponse();

    expect(screen.queryByText(/is available|already has/)).toBeNull();
  });

  test('goes back to the providers, not to the used code', async () => {
    await openCodeStep({ 'POST /auth/whatsapp': USERNAME_REQUIRED });
    await typeText('6-digit code', '042517');
    await screen.findByText('Pick a username');

    await pressButton('Back');

    expect(await screen.findByText('Continue with WhatsApp')).toBeOnTheScreen();
  });
});
