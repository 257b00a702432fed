export interface Coordinates {
  lat: number;
  lng: number;
}

/** A restaurant this close is where the user is. A less accurate fix cannot tell. */
export const HERE_RADIUS_METERS = 100;

/** `unavailable` means that location is switched off or that no provider has a fix. */
export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export type LocationResult =
  | { status: 'granted'; position: Coordinates; accuracyMeters: number }
  | { status: LocationFailure };

export interface LocationService {
  /** Never prompts. Approximate location counts as granted. */
  hasPermission: () => Promise<boolean>;
  /** Prompts if needed, then waits up to 10 seconds for a fix. Never rejects. */
  getCurrentPosition: () => Promise<LocationResult>;
}
