import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0](state as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
