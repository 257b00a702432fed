import type { Viewer } from '../../http/authentication.js';
import type { Position } from '../geo/position.js';
import type { NearbyFilters } from './schemas.js';

export const RADIUS_METERS = 5_000;

/** Whose list it is, where, and with which filters. With no position it covers the whole city. */
export interface Scope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
  filters: NearbyFilters;
}
