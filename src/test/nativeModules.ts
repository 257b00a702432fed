import { NativeModules, Platform } from 'react-native';

function createEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

/**
 * Mocks of the libraries' native modules, so that their real JavaScript runs in adapter tests.
 * A library looks its module up on import, so import this file before the adapter.
 */
export const nativeModules = {
  FileAccess: {
    ...createEmitterMethods(),
    getConstants: () => ({ DocumentDir: '/container-1/Documents' }),
    cp: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
  },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNAppleAuthModule: {
    ...createEmitterMethods(),
    isSupported: true,
    performRequest: jest.fn(),
  },
  RNAppleAuthModuleAndroid: {
    isSupported: true,
    configure: jest.fn(),
    signIn: jest.fn(),
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    Scope: { EMAIL: 'EMAIL' },
  },
  RNCGeolocation: {
    ...createEmitterMethods(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNCImageEditor: { cropImage: jest.fn() },
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNInAppBrowser: { open: jest.fn(), openAuth: jest.fn(), close: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
  RNMapsAirModule: {},
  RNPermissions: {
    check: jest.fn(),
    request: jest.fn(),
    checkMultiple: jest.fn(),
    requestMultiple: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);
// Each platform has only its own Apple module.
delete NativeModules[
  Platform.OS === 'ios' ? 'RNAppleAuthModuleAndroid' : 'RNAppleAuthModule'
];

/** Every command to a native view, as (view, command name, arguments). */
export const dispatchCommand = jest
  .spyOn(
    jest.requireMock('react-native/Libraries/ReactNative/RendererProxy'),
    'dispatchCommand',
  )
  .mockImplementation(() => {}) as jest.Mock;
