import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrentUser } from '../api/types';

export type MapsApp = NonNullable<CurrentUser['mapsApp']>;

export const MAPS_APPS: MapsApp[] = ['apple', 'google'];
const STORAGE_KEY = 'mapsApp.v1';

/** A guest's choice. A user's is in their account. */
export async function loadMapsApp(): Promise<MapsApp | null> {
  const value = await AsyncStorage.getItem(STORAGE_KEY);
  return MAPS_APPS.find(mapsApp => mapsApp === value) ?? null;
}

/** With null, Directions prompts again. */
export function saveMapsApp(mapsApp: MapsApp | null): Promise<void> {
  return mapsApp
    ? AsyncStorage.setItem(STORAGE_KEY, mapsApp)
    : AsyncStorage.removeItem(STORAGE_KEY);
}
