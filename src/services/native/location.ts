import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import {
  HERE_RADIUS_METERS,
  type LocationFailure,
  type LocationResult,
  type LocationService,
} from '../location';

const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 60_000;
/** How long Android's network provider runs before GPS joins it. */
const GPS_DELAY_MS = 3000;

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

function readPosition(options: {
  enableHighAccuracy: boolean;
  timeout: number;
}): Promise<LocationResult> {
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
      { ...options, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}

/** A failure has infinite inaccuracy, so that any fix compares as better. */
function getAccuracyMeters(result: LocationResult): number {
  return result.status === 'granted' ? result.accuracyMeters : Infinity;
}

function isPrecise(result: LocationResult): boolean {
  return getAccuracyMeters(result) <= HERE_RADIUS_METERS;
}

/** Resolves with the first precise result, or else with the more accurate of the two. */
function selectBestResult(
  requests: [Promise<LocationResult>, Promise<LocationResult>],
): Promise<LocationResult> {
  const bestResult = Promise.all(requests).then(([first, second]) =>
    getAccuracyMeters(second) < getAccuracyMeters(first) ? second : first,
  );
  return Promise.race(
    requests.map(request =>
      request.then(result => (isPrecise(result) ? result : bestResult)),
    ),
  );
}

function waitForResult(
  request: Promise<LocationResult>,
  timeoutMs: number,
): Promise<LocationResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
    void request.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** iOS chooses its own sources, and Android's GPS needs the precise location permission. */
async function canRequestGps(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === RESULTS.GRANTED
  );
}

/**
 * On Android, high accuracy means GPS alone, which fails indoors, and low accuracy means the
 * network alone, which fails without a signal. So GPS joins a slow or coarse network request.
 */
async function findPosition(): Promise<LocationResult> {
  const networkRequest = readPosition({
    enableHighAccuracy: false,
    timeout: TIMEOUT_MS,
  });
  if (
    !(await canRequestGps()) ||
    isPrecise(await waitForResult(networkRequest, GPS_DELAY_MS))
  ) {
    return networkRequest;
  }
  const gpsRequest = readPosition({
    enableHighAccuracy: true,
    timeout: TIMEOUT_MS - GPS_DELAY_MS,
  });
  return selectBestResult([networkRequest, gpsRequest]);
}

async function getCurrentPosition(): Promise<LocationResult> {
  try {
    // Checked first because a request would ask Android users to upgrade to precise each time.
    const isGranted = (await hasPermission()) || (await requestPermission());
    return isGranted ? await findPosition() : { status: 'denied' };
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
