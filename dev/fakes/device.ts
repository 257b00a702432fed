import type {
  ConnectivityService,
  LinkService,
  LocationService,
} from '../../src/services';
import {
  getDeviceState,
  updateDeviceState,
  watchDeviceState,
} from '../deviceState';

export const fakeLocationService: LocationService = {
  hasPermission: () => Promise.resolve(getDeviceState().location !== 'denied'),
  getCurrentPosition() {
    const { location, position, accuracyMeters } = getDeviceState();
    return Promise.resolve(
      location === 'granted'
        ? { status: location, position, accuracyMeters }
        : { status: location },
    );
  },
};

export const fakeConnectivityService: ConnectivityService = {
  subscribe: listener =>
    watchDeviceState(state => state.network !== 'offline', listener),
};

/** Records the URL, which the controls show as a link. */
export const fakeLinkService: LinkService = {
  openUrl: url => Promise.resolve(updateDeviceState({ lastOpenedUrl: url })),
  shareUrl: url => fakeLinkService.openUrl(url),
  openSettings: () => fakeLinkService.openUrl('app-settings:'),
};
