import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestaurantDetail } from '../../api/restaurants';
import { useUpdateProfile } from '../../api/users';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../components/useOpenLink';
import {
  loadMapsApp,
  MAPS_APPS,
  saveMapsApp,
  type MapsApp,
} from '../../context/mapsAppStorage';
import { useSession } from '../../context/SessionContext';
import { getDirectionsUrl } from './restaurantLinks';

/** A user's choice follows their account; the phone keeps it too, for guests and offline. */
function useMapsApp() {
  const { user } = useSession();
  const updateProfile = useUpdateProfile();
  const [storedApp, setStoredApp] = useState<MapsApp>();
  const [chosenApp, setChosenApp] = useState<MapsApp>();

  useEffect(() => {
    void loadMapsApp().then(setStoredApp);
  }, []);

  function persistMapsApp(mapsApp: MapsApp) {
    setChosenApp(mapsApp);
    void saveMapsApp(mapsApp);
    if (user) {
      updateProfile.mutate({ mapsApp });
    }
  }

  return { mapsApp: chosenApp ?? user?.mapsApp ?? storedApp, persistMapsApp };
}

/** `openDirections` asks for a maps app the first time. Render `mapsAppSheet` once. */
export function useDirections(restaurant: RestaurantDetail) {
  const { t } = useTranslation('restaurants');
  const openLink = useOpenLink();
  const { mapsApp, persistMapsApp } = useMapsApp();
  const [purpose, setPurpose] = useState<'directions' | 'setting' | null>(null);

  function openDirections() {
    if (mapsApp) {
      openLink(getDirectionsUrl(restaurant, mapsApp));
    } else {
      setPurpose('directions');
    }
  }

  function chooseMapsApp(app: MapsApp) {
    persistMapsApp(app);
    setPurpose(null);
    if (purpose === 'directions') {
      openLink(getDirectionsUrl(restaurant, app));
    }
  }

  const mapsAppSheet = (
    <Sheet
      title={t('mapsApp.title')}
      isVisible={purpose !== null}
      onClose={() => setPurpose(null)}
    >
      <Text color="textSecondary">{t('mapsApp.hint')}</Text>
      {MAPS_APPS.map(app => (
        <SheetRow
          key={app}
          role="radio"
          aria-checked={app === mapsApp}
          icon={`logo-${app}`}
          title={t(`mapsApp.${app}`)}
          trailing={
            app === mapsApp ? (
              <Icon name="checkmark" color="primaryText" />
            ) : null
          }
          onPress={() => chooseMapsApp(app)}
        />
      ))}
    </Sheet>
  );

  return {
    openDirections,
    changeMapsApp: mapsApp && (() => setPurpose('setting')),
    mapsAppSheet,
  };
}
