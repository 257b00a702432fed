import { setGenericPassword } from 'react-native-keychain';
import { secureStore } from './secureStore';

// The library returns false, not null, for a missing entry.
jest.mock('react-native-keychain', () => {
  const entries = new Map<string, object>();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }: { service: string }) =>
      entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { service, username, password });
      return { service, storage: 'keychain' };
    }),
    resetGenericPassword: async ({ service }: { service: string }) =>
      entries.delete(service),
  };
});

test('returns the stored token', async () => {
  await secureStore.setSessionToken('token');

  expect(await secureStore.getSessionToken()).toBe('token');
});

test('returns null after the token is deleted', async () => {
  await secureStore.setSessionToken('token');
  await secureStore.deleteSessionToken();

  expect(await secureStore.getSessionToken()).toBeNull();
});

test('rejects when the keychain does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStore.setSessionToken('token')).rejects.toThrow(
    'did not store',
  );
});
