import { useEffect } from 'react';
import { useCity } from '../../api/cities';
import { useUpdateProfile } from '../../api/users';
import { useSelectedLocation } from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import { useIsOffline } from '../../offline/useIsOffline';

/** A phone with no city takes the account's, and an account with none takes the phone's. Neither replaces the other's. */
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
    user?.cityId === null && mode === 'city' ? city?.id : undefined;
  useEffect(() => {
    if (unsavedCityId && !isOffline) {
      updateProfile({ cityId: unsavedCityId });
    }
  }, [unsavedCityId, isOffline, updateProfile]);
}
