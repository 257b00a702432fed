import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

/** Simulates a return from another app, such as Settings. */
export function returnToForeground() {
  return act(async () => listeners.forEach(listener => listener('active')));
}
