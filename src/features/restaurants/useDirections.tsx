import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestaurantDetail } from '../../api/restaurants';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../components/useOpenLink';
import { MAPS_APPS, type MapsApp } from '../../context/mapsAppStorage';
import { getDirectionsUrl } from '../../domain';
import { useMapsApp } from '../../offline/useMapsApp';

/** `openDirections` asks for a maps app the first time. Render `mapsAppSheet` once. */
export function useDirections(restaurant: RestaurantDetail) {
  const { t } = useTranslation('restaurants');
  const openLink = useOpenLink();
  const { mapsApp, setMapsApp } = useMapsApp();
  const [purpose, setPurpose] = useState<'directions' | 'setting' | null>(null);

  function openDirections() {
    if (mapsApp) {
      openLink(getDirectionsUrl(restaurant, mapsApp));
    } else {
      setPurpose('directions');
    }
  }

  function chooseMapsApp(app: MapsApp) {
    void setMapsApp(app);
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
    changeMapsApp: mapsApp ? () => setPurpose('setting') : undefined,
    mapsAppSheet,
  };
}
