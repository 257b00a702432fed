import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrentUser } from '../api/types';
import type { SecureStore } from '../services';

const STORAGE_KEY = 'sessionUser';

export interface Session {
  token: string;
  /** Null if the keychain outlived the app's other data, as after a reinstall on iOS. */
  user: CurrentUser | null;
}

/** The user's last known profile, kept so that an offline cold start is signed in. */
interface StoredUser {
  /** Ties the profile to one token, as the two are stored separately. */
  tokenHash: string;
  user: CurrentUser;
}

function hashToken(token: string): string {
  const bytes = Uint8Array.from(token, character => character.charCodeAt(0));
  return bytesToHex(sha256(bytes));
}

export async function readSession(
  secureStore: SecureStore,
): Promise<Session | null> {
  const token = await secureStore.getSessionToken();
  if (!token) {
    return null;
  }
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const stored = json ? (JSON.parse(json) as StoredUser) : null;
  return {
    token,
    user: stored?.tokenHash === hashToken(token) ? stored.user : null,
  };
}

export async function writeSessionUser(
  token: string,
  user: CurrentUser,
): Promise<void> {
  const stored: StoredUser = { tokenHash: hashToken(token), user };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
}

export async function deleteSession(secureStore: SecureStore): Promise<void> {
  await secureStore.deleteSessionToken();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
