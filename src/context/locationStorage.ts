import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Schema } from '../api/types';
import type { Coordinates } from '../services';

const STORAGE_KEY = 'location.v1';

export interface StoredLocation {
  /** null until onboarding ends. */
  city: Schema<'City'> | null;
  /** The last fix, or null when browsing the whole of `city`. */
  position: Coordinates | null;
  /** Stays true while permission is denied, so that granting it later switches back. */
  prefersPosition: boolean;
}

const NO_LOCATION: StoredLocation = {
  city: null,
  position: null,
  prefersPosition: false,
};

/** An unparseable value is treated as absent, which leads to onboarding. */
export async function loadLocation(): Promise<StoredLocation> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json ? (JSON.parse(json) as StoredLocation) : NO_LOCATION;
  } catch {
    return NO_LOCATION;
  }
}

export function saveLocation({
  city,
  position,
  prefersPosition,
}: StoredLocation): Promise<void> {
  return AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ city, position, prefersPosition }),
  );
}
