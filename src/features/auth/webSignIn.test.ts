import { createTestServices } from '../../test/createTestServices';
import {
  createCodeChallenge,
  createWebSignInRequest,
  readRedirect,
  REDIRECT_PREFIX,
} from './webSignIn';

const request = createWebSignInRequest('google', createTestServices());

test('derives the challenge of the example in RFC 7636', () => {
  expect(
    createCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk'),
  ).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

test('puts the challenge in the URL', () => {
  expect(request.url).toContain(
    `codeChallenge=${createCodeChallenge(request.codeVerifier)}`,
  );
});

test('omits the verifier from the URL', () => {
  expect(request.url).not.toContain(request.codeVerifier);
});

test("pairs the redirect's code with the verifier", () => {
  expect(
    readRedirect(
      `${REDIRECT_PREFIX}?code=a-B_1&state=${request.state}#`,
      request,
    ),
  ).toEqual({
    code: 'a-B_1',
    codeVerifier: request.codeVerifier,
  });
});

test("rejects a redirect with another request's state", () => {
  expect(() =>
    readRedirect(`${REDIRECT_PREFIX}?code=abc&state=other`, request),
  ).toThrow('state');
});

test('returns null for a cancelled sign-in', () => {
  expect(
    readRedirect(
      `${REDIRECT_PREFIX}?error=cancelled&state=${request.state}`,
      request,
    ),
  ).toBeNull();
});
