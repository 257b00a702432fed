import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import type { Coordinates, LocationResult } from '../../../services';
import { isWithinHereRadius } from './distance';

interface HereSwitchProps {
  position: Coordinates | null;
  onChange: (position: Coordinates | null) => void;
}

function getFailure(result: LocationResult) {
  if (result.status !== 'granted') {
    return result.status;
  }
  return isWithinHereRadius(result.accuracyMeters) ? null : 'inaccurate';
}

/** "I'm here now": takes a fresh fix, and accepts it only if it is accurate enough for a pin. */
export function HereSwitch({ position, onChange }: HereSwitchProps) {
  const { t } = useTranslation('prices');
  const { location, links } = useServices();
  const fix = useMutation({ mutationFn: () => location.getCurrentPosition() });
  const failure = fix.data && getFailure(fix.data);

  function handleValueChange(isOn: boolean) {
    if (!isOn) {
      fix.reset();
      onChange(null);
      return;
    }
    fix.mutate(undefined, {
      onSuccess: result => {
        if (result.status === 'granted' && !getFailure(result)) {
          onChange(result.position);
        }
      },
    });
  }

  const status = position ? 'on' : fix.isPending ? 'locating' : 'off';
  return (
    <View>
      <SwitchRow
        title={t('newRestaurant.here.title')}
        subtitle={t(`newRestaurant.here.${status}`)}
        value={status !== 'off'}
        onValueChange={handleValueChange}
      />
      {failure && (
        <Notice tone="warning" message={t(`newRestaurant.here.${failure}`)} />
      )}
      {failure === 'denied' && (
        <Button
          title={t('newRestaurant.here.openSettings')}
          variant="text"
          onPress={() => void links.openSettings()}
        />
      )}
    </View>
  );
}
