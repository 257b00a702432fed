import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { createConnectivityService } from './connectivity';

function subscribe() {
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
  const listener = jest.fn();
  const unsubscribe = createConnectivityService().subscribe(listener);
  return { listener, unsubscribe };
}

function emitState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('reports the initial state without polling any address', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  const { listener } = subscribe();

  await new Promise(resolve => setImmediate(() => resolve(null)));

  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'none', isConnected: false }, false],
])('reports %j as %s', (state, expected) => {
  const { listener } = subscribe();

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe } = subscribe();

  unsubscribe();
  emitState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});
