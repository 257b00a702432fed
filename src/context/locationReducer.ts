import type { Schema } from '../api/types';
import type { LocationFailure, LocationResult } from '../services';
import type { StoredLocation } from './locationStorage';

type City = Schema<'City'>;
export type LocationFix = Extract<LocationResult, { status: 'granted' }>;

export interface LocationState extends StoredLocation {
  /** In metres. null unless `position` is a fix from this run that is still current. */
  accuracy: number | null;
  /** Why the last refresh of the position failed. */
  failure: LocationFailure | null;
}

export type LocationAction =
  | { type: 'citySelected'; city: City; prefersPosition: boolean }
  | { type: 'positionSelected'; city: City; fix: LocationFix }
  | { type: 'positionRefreshed'; result: LocationResult }
  | { type: 'cityResolved'; city: City }
  | { type: 'cityRefetched'; city: City };

export function reduceLocation(
  state: LocationState,
  action: LocationAction,
): LocationState {
  switch (action.type) {
    case 'citySelected':
      return {
        city: action.city,
        position: null,
        accuracy: null,
        prefersPosition: action.prefersPosition,
        failure: null,
      };
    case 'positionSelected':
      return applyResult(
        { ...state, city: action.city, prefersPosition: true },
        action.fix,
      );
    case 'positionRefreshed':
      // A fix can arrive after the user has picked a city.
      return state.prefersPosition ? applyResult(state, action.result) : state;
    case 'cityRefetched':
      return state.city?.id === action.city.id
        ? { ...state, city: action.city }
        : state;
    case 'cityResolved':
      return state.position ? { ...state, city: action.city } : state;
  }
}

function applyResult(
  state: LocationState,
  result: LocationResult,
): LocationState {
  if (result.status === 'granted') {
    return {
      ...state,
      position: result.position,
      accuracy: result.accuracyMeters,
      failure: null,
    };
  }
  if (!state.position) {
    return state;
  }
  // Without a fix the last position is kept; without permission it is cleared.
  const position = result.status === 'denied' ? null : state.position;
  return { ...state, position, accuracy: null, failure: result.status };
}
