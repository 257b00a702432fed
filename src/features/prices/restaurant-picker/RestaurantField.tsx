import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Field } from '../../../components/Field';
import { Illustration } from '../../../components/Illustration';
import { RestaurantImage } from '../../../components/RestaurantImage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useSelectedLocation } from '../../../context/LocationContext';
import { formatCategory, formatDistance, joinDetails } from '../../../format';
import type { RestaurantChoice } from '../../../offline/queueTypes';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { BackHandle } from './NewRestaurantForm';
import { RestaurantPicker } from './RestaurantPicker';
import { useNearestRestaurants } from './useNearestRestaurants';

const IMAGE_SIZE = 44;

interface RestaurantFieldProps {
  value: RestaurantChoice | null;
  onChange: (restaurant: RestaurantChoice) => void;
  /** True while the form is still looking for a restaurant to preselect. */
  isLoading?: boolean;
  error?: string;
}

function useRestaurantDetails(restaurant: RestaurantChoice | null) {
  const { t } = useTranslation(['prices', 'common']);
  const { city } = useSelectedLocation();
  const { restaurants } = useNearestRestaurants();
  if (!restaurant) {
    return null;
  }
  if (restaurant.type === 'new') {
    return joinDetails(t('restaurantField.new'), restaurant.address);
  }
  const index = restaurants.findIndex(({ id }) => id === restaurant.id);
  const distanceMeters = restaurants[index]?.distanceMeters ?? null;
  return joinDetails(
    index === 0 && distanceMeters !== null
      ? t('restaurantField.nearest')
      : formatCategory(restaurant),
    distanceMeters !== null &&
      formatDistance(distanceMeters, city?.countryCode),
  );
}

/** A form's restaurant. Pressing it opens the picker over the form, which keeps its input. */
export function RestaurantField({
  value,
  onChange,
  isLoading,
  error,
}: RestaurantFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const { city } = useSelectedLocation();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const details = useRestaurantDetails(value);
  const [isPicking, setIsPicking] = useState(false);
  const formRef = useRef<BackHandle>(null);
  const closePicker = () => setIsPicking(false);

  function openPicker() {
    Keyboard.dismiss();
    // A link can lead to a price form before onboarding has selected a city.
    if (city) {
      setIsPicking(true);
    } else {
      navigation.navigate('CityPicker');
    }
  }

  return (
    <Field label={t('restaurantField.label')} error={error}>
      <Touchable
        onPress={openPicker}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        {value ? (
          <RestaurantImage restaurant={value} size={IMAGE_SIZE} />
        ) : (
          <Illustration
            name="pin"
            tint="peach"
            shape="square"
            size={IMAGE_SIZE}
          />
        )}
        <View style={[styles.content, isLargeText && styles.stackedContent]}>
          <View style={styles.text}>
            <Text
              variant={value ? 'bodyStrong' : 'body'}
              color={value ? 'text' : 'textSecondary'}
            >
              {value?.name ??
                t(`restaurantField.${isLoading ? 'loading' : 'placeholder'}`)}
            </Text>
            {details ? (
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
            ) : null}
          </View>
          <Text variant="secondaryStrong" color="primaryText">
            {t(`restaurantField.${value ? 'change' : 'choose'}`)}
          </Text>
        </View>
      </Touchable>
      <Modal
        visible={isPicking}
        aria-label={t('picker.title')}
        animationType={isMotionReduced ? 'none' : 'slide'}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => (formRef.current?.goBack ?? closePicker)()}
      >
        <RestaurantPicker
          formRef={formRef}
          draft={value?.type === 'new' ? value : undefined}
          onClose={closePicker}
          onSelect={restaurant => {
            closePicker();
            onChange(restaurant);
          }}
        />
      </Modal>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1 },
}));
