import { useEffect } from 'react';
import { useCity } from '../../api/cities';
import { useUpdateProfile } from '../../api/users';
import { useSelectedLocation } from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import { useIsOffline } from '../../offline/useIsOffline';

/** Saves a user's chosen city to their account, and restores it on a phone that has none. */
export function useUserCity(): void {
  const { user } = useSession();
  const { city, mode, dispatchLocation } = useSelectedLocation();
  const isOffline = useIsOffline();
  const { mutate: updateProfile } = useUpdateProfile();

  const { data: restoredCity } = useCity(city ? null : user?.cityId);
  useEffect(() => {
    if (restoredCity) {
      dispatchLocation({
        type: 'citySelected',
        city: restoredCity,
        prefersPosition: false,
      });
    }
  }, [restoredCity, dispatchLocation]);

  const unsavedCityId =
    user && mode === 'city' && city?.id !== user.cityId ? city?.id : undefined;
  useEffect(() => {
    if (unsavedCityId && !isOffline) {
      updateProfile({ cityId: unsavedCityId });
    }
  }, [unsavedCityId, isOffline, updateProfile]);
}
