import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useReducer,
  useState,
  type Dispatch,
  type ReactNode,
} from 'react';
import type { Schema } from '../api/types';
import {
  reduceLocation,
  type LocationAction,
  type LocationState,
} from './locationReducer';
import {
  loadLocation,
  saveLocation,
  type StoredLocation,
} from './locationStorage';
import { useServices } from './ServicesContext';
import { useAppForeground } from './useAppForeground';

interface SelectedLocation extends LocationState {
  mode: 'position' | 'city';
  dispatchLocation: Dispatch<LocationAction>;
  /** Takes a new fix if the user prefers their position. Never prompts for permission. */
  refreshPosition: () => Promise<void>;
}

const LocationContext = createContext<SelectedLocation | null>(null);

export function LocationProvider({ children }: { children: ReactNode }) {
  const [stored, setStored] = useState<StoredLocation | null>(null);
  useEffect(() => {
    void loadLocation().then(setStored);
  }, []);
  return (
    stored && (
      <LoadedLocationProvider stored={stored}>
        {children}
      </LoadedLocationProvider>
    )
  );
}

function LoadedLocationProvider({
  stored,
  children,
}: {
  stored: StoredLocation;
  children: ReactNode;
}) {
  const { location } = useServices();
  const [state, dispatchLocation] = useReducer(reduceLocation, {
    ...stored,
    accuracy: null,
    failure: null,
  });

  const refreshPosition = useCallback(async () => {
    if (state.prefersPosition) {
      const result = (await location.hasPermission())
        ? await location.getCurrentPosition()
        : ({ status: 'denied' } as const);
      dispatchLocation({ type: 'positionRefreshed', result });
    }
  }, [location, state.prefersPosition]);

  const onLaunch = useEffectEvent(refreshPosition);
  useEffect(() => {
    void onLaunch();
  }, []);
  useAppForeground(() => void refreshPosition());

  useEffect(() => {
    void saveLocation(state);
  }, [state]);

  const value = useMemo<SelectedLocation>(
    () => ({
      ...state,
      mode: state.position ? 'position' : 'city',
      dispatchLocation,
      refreshPosition,
    }),
    [state, refreshPosition],
  );
  return <LocationContext value={value}>{children}</LocationContext>;
}

/** `city` is null only before onboarding ends, when a link can already open a screen. */
export function useSelectedLocation(): SelectedLocation {
  const value = useContext(LocationContext);
  if (!value) {
    throw new Error(
      'useSelectedLocation must be called inside LocationProvider.',
    );
  }
  return value;
}

/** For the tabs and the screens that only they lead to, which always have a city. */
export function useCurrentCity(): Schema<'City'> {
  const { city } = useSelectedLocation();
  if (!city) {
    throw new Error(
      'useCurrentCity was called before onboarding selected a city.',
    );
  }
  return city;
}
