import type { LocationFailure } from '../src/services/location';

export const DEMO_POSITIONS = {
  Austin: { lat: 30.2672, lng: -97.7431 },
  Mumbai: { lat: 19.076, lng: 72.8777 },
  Lisbon: { lat: 38.7223, lng: -9.1393 },
  Boise: { lat: 43.615, lng: -116.2023 },
};

/** The simulated phone. The controls and the end-to-end tests set it; the fakes read it. */
export interface DeviceState {
  location: 'granted' | LocationFailure;
  position: { lat: number; lng: number };
  accuracyMeters: number;
  camera: 'granted' | 'denied';
  /** `unreachable` is a connected network on which API requests fail. */
  network: 'online' | 'unreachable' | 'offline';
  fontScale: number;
  appleEmail: string;
  sessionToken: string | null;
  lastOpenedUrl: string | null;
}

export const DEVICE_STATE_KEY = 'preview.device';

const DEFAULT_STATE: DeviceState = {
  location: 'granted',
  position: DEMO_POSITIONS.Austin,
  accuracyMeters: 20,
  camera: 'granted',
  network: 'online',
  fontScale: 1,
  appleEmail: 'apple.user@example.com',
  sessionToken: null,
  lastOpenedUrl: null,
};

export function getDeviceState(): DeviceState {
  const json = localStorage.getItem(DEVICE_STATE_KEY) ?? '{}';
  return { ...DEFAULT_STATE, ...(JSON.parse(json) as Partial<DeviceState>) };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const json = JSON.stringify({ ...getDeviceState(), ...changes });
  localStorage.setItem(DEVICE_STATE_KEY, json);
  // The browser sends this event only to the origin's other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: DEVICE_STATE_KEY }));
}

/** Calls `listener` with the selected value now and whenever that value changes. */
export function watchDeviceState<Value>(
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): () => void {
  let value = selectValue(getDeviceState());
  function handleStorage() {
    const nextValue = selectValue(getDeviceState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  }
  listener(value);
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
