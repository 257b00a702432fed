import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: object }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

jest.mock(
  'react-native-modal',
  () => jest.requireActual<{ MockModal: object }>('./MockModal').MockModal,
);

setUpTests();
// React Native loads modules lazily, so a first render can outlast the default of 1 s.
configure({ asyncUtilTimeout: 10_000 });

/** The testing library sets it to false while a test is in `waitFor` or `findBy`. */
declare const IS_REACT_ACT_ENVIRONMENT: boolean;

// React Query notifies from a timer, which can fire between two of a test's waits.
notifyManager.setNotifyFunction(notify =>
  IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify(),
);

// The cache persister's throttle cannot be cancelled, and its timer would keep the worker alive.
const queryTimers: number[] = [];
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = Number(setTimeout(callback, delayMs));
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => Number(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});
afterAll(() => queryTimers.forEach(timer => clearTimeout(timer)));

beforeEach(() => AsyncStorage.clear());
