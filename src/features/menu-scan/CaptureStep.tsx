import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import type { RestaurantChoice } from '../../offline/queueTypes';
import { useIsOffline } from '../../offline/useIsOffline';
import type { LocalPhoto, PhotoSource } from '../../services';
import { createThemedStyles, radii, spacing } from '../../theme';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { RestaurantField } from '../prices/restaurant-picker/RestaurantField';

const TIPS = [
  { name: 'frame', icon: 'scan-outline' },
  { name: 'steady', icon: 'phone-portrait-outline' },
  { name: 'light', icon: 'sunny-outline' },
] as const;

interface CaptureStepProps {
  restaurant: RestaurantChoice | null;
  isRestaurantLoading: boolean;
  onRestaurantChange: (restaurant: RestaurantChoice) => void;
  onCapture: (input: {
    photo: LocalPhoto;
    restaurant: RestaurantChoice;
  }) => void;
  onAddManually: () => void;
}

export function CaptureStep({
  restaurant,
  isRestaurantLoading,
  onRestaurantChange,
  onCapture,
  onAddManually,
}: CaptureStepProps) {
  const styles = useStyles();
  const { t } = useTranslation('menuScan');
  const isOffline = useIsOffline();
  const [hasTriedCapture, setHasTriedCapture] = useState(false);
  const { pickPhoto, photoPickerOverlays } = usePhotoPicker(
    photo => restaurant && onCapture({ photo, restaurant }),
  );

  function capturePhoto(source: PhotoSource) {
    setHasTriedCapture(true);
    if (restaurant) {
      void pickPhoto(source);
    }
  }

  return (
    <FormScreen
      title={t('title')}
      leading="close"
      footer={
        isOffline ? (
          <Button title={t('addByHand')} onPress={onAddManually} />
        ) : (
          <>
            <Button
              title={t('capture.camera')}
              icon="camera"
              onPress={() => capturePhoto('camera')}
            />
            <Button
              title={t('capture.library')}
              variant="text"
              onPress={() => capturePhoto('library')}
            />
          </>
        )
      }
    >
      {isOffline && <OfflineBanner message={t('capture.offline')} />}
      <RestaurantField
        value={restaurant}
        onChange={onRestaurantChange}
        isLoading={isRestaurantLoading}
        error={
          hasTriedCapture && !restaurant
            ? t('capture.restaurantRequired')
            : undefined
        }
      />
      <EmptyState
        illustration="scroll"
        title={t('capture.title')}
        message={t('capture.message')}
        style={styles.introduction}
      />
      <View style={styles.tips}>
        {TIPS.map(({ name, icon }) => (
          <View key={name} style={styles.tip}>
            <Icon name={icon} color="primaryText" />
            <Text variant="secondary" style={styles.tipText}>
              {t(`capture.tips.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {photoPickerOverlays}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { padding: 0 },
  tips: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
}));
