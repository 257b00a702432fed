import { nativeModules } from '../../test/nativeModules';
import { secureStore } from './secureStore';

const native = nativeModules.RNKeychainManager;

// The native modules return false, not null, for a missing entry.
beforeEach(() => {
  const entries = new Map<string, object>();
  native.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  native.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      entries.set(service, { service, username, password });
      return { service, storage: 'keychain' };
    },
  );
  native.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.delete(service),
  );
});

test('returns the stored token', async () => {
  await secureStore.setSessionToken('token');

  expect(await secureStore.getSessionToken()).toBe('token');
});

test('keeps the token out of backups', async () => {
  await secureStore.setSessionToken('token');

  expect(native.setGenericPasswordForOptions.mock.lastCall[0].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('returns null after the token is deleted', async () => {
  await secureStore.setSessionToken('token');
  await secureStore.deleteSessionToken();

  expect(await secureStore.getSessionToken()).toBeNull();
});

test('rejects when the keychain does not store the token', async () => {
  native.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(secureStore.setSessionToken('token')).rejects.toThrow(
    'did not store',
  );
});

test('rejects when the keychain denies access', async () => {
  native.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );

  await expect(secureStore.getSessionToken()).rejects.toThrow('not allowed');
});
