import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../signIn';

const service = 'app.fairplate.session';

export const secureStore: SecureStore = {
  async getSessionToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setSessionToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // Keeps the token out of backups that are restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry ${service}.`);
    }
  },

  async deleteSessionToken() {
    await resetGenericPassword({ service });
  },
};
