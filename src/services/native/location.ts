import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {
  LocationFailure,
  LocationResult,
  LocationService,
} from '../location';

const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const POSITION_OPTIONS = {
  timeout: 10_000,
  maximumAge: 60_000,
  // On Android, high accuracy means GPS alone, which fails indoors and with approximate permission.
  enableHighAccuracy: false,
};

const FAILURES_BY_CODE: Partial<
  Record<GeolocationError['code'], LocationFailure>
> = { 1: 'denied', 3: 'timeout' };

function hasGrantedStatus(statuses: Record<string, string>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function hasPermission(): Promise<boolean> {
  return checkMultiple(LOCATION_PERMISSIONS).then(hasGrantedStatus);
}

function requestPermission(): Promise<boolean> {
  return requestMultiple(LOCATION_PERMISSIONS).then(hasGrantedStatus);
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          position: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      error =>
        resolve({ status: FAILURES_BY_CODE[error.code] ?? 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

async function getCurrentPosition(): Promise<LocationResult> {
  try {
    // Checked first because a request would ask Android users to upgrade to precise each time.
    const isGranted = (await hasPermission()) || (await requestPermission());
    return isGranted ? await readPosition() : { status: 'denied' };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createLocationService(): LocationService {
  // The library's own prompt would count against the timeout on iOS.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return { hasPermission, getCurrentPosition };
}
