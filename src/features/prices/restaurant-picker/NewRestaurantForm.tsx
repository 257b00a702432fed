import { useImperativeHandle, useState, type Ref } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { City } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import {
  MAX_ADDRESS_LENGTH,
  MAX_RESTAURANT_NAME_LENGTH,
} from '../../../domain';
import type {
  NewRestaurant,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import {
  createRestaurantChoice,
  pickCityRules,
} from '../../../offline/restaurantChoice';
import type { Coordinates } from '../../../services';
import {
  createThemedStyles,
  radii,
  spacing,
  type Category,
} from '../../../theme';
import { collapseWhitespace } from '../nameMatching';
import { CategoryField } from './CategoryField';
import { HereSwitch } from './HereSwitch';
import { RequiredTextField } from './RequiredTextField';
import { RestaurantRow } from './RestaurantRow';
import { useRestaurantWarnings } from './useRestaurantWarnings';

export interface NewRestaurantValues {
  name: string;
  address: string;
  position: Coordinates | null;
  category: Category | null;
  isIndependent: boolean;
}

export interface BackHandle {
  goBack: () => void;
}

interface NewRestaurantFormProps {
  city: City;
  initialName: string;
  /** A new restaurant that the user entered earlier, to correct. */
  draft?: NewRestaurant;
  onSelect: (restaurant: RestaurantChoice) => void;
  onBack: () => void;
  ref?: Ref<BackHandle>;
}

/** Sends no request: the restaurant is created with whatever the user adds to it. */
export function NewRestaurantForm({
  city,
  initialName,
  draft,
  onSelect,
  onBack,
  ref,
}: NewRestaurantFormProps) {
  const styles = useStyles();
  const { t } = useTranslation('prices');
  const { random } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, setFocus, setValue, formState } =
    useForm<NewRestaurantValues>({
      defaultValues: {
        name: draft?.name ?? initialName,
        address: draft?.address ?? '',
        position: draft?.position ?? null,
        category: draft?.category ?? null,
        isIndependent: draft !== undefined,
      },
    });
  const [name, address, position] = useWatch({
    control,
    name: ['name', 'address', 'position'],
  });
  const { duplicate, isSuspectedChain, nameError } = useRestaurantWarnings(
    city,
    {
      name,
      address,
      position,
    },
  );

  const { isDirty } = formState;
  const independenceError = formState.errors.isIndependent?.message;
  const goBack = () => (isDirty ? setIsConfirming(true) : onBack());
  useImperativeHandle(ref, () => ({ goBack }));

  const submit = handleSubmit(values =>
    onSelect({
      type: 'new',
      clientId: draft?.clientId ?? random.createUuid(),
      name: collapseWhitespace(values.name),
      address: collapseWhitespace(values.address),
      category: values.category ?? 'other',
      position: values.position,
      city: draft?.city ?? pickCityRules(city),
    }),
  );

  return (
    <FormScreen
      title={t(`newRestaurant.${draft ? 'editTitle' : 'title'}`)}
      onLeadingPress={goBack}
      footer={
        <>
          {/* Beside the button, because the checkbox may be scrolled out of view. */}
          {independenceError && (
            <Notice tone="danger" message={independenceError} />
          )}
          <Button
            title={t('newRestaurant.submit')}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        {draft
          ? t('newRestaurant.editIntroduction')
          : t('newRestaurant.introduction', { city: city.name })}
      </Text>
      {draft && (
        <Button
          title={t('newRestaurant.chooseAnother')}
          icon="swap-horizontal"
          variant="tinted"
          size="small"
          onPress={goBack}
        />
      )}
      <RequiredTextField
        control={control}
        name="name"
        label={t('newRestaurant.name')}
        requiredMessage={t('newRestaurant.nameRequired')}
        error={nameError}
        maxLength={MAX_RESTAURANT_NAME_LENGTH}
        autoFocus={!draft && initialName === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      {isSuspectedChain && !nameError && (
        <Notice tone="warning" message={t('newRestaurant.chainWarning')} />
      )}
      {duplicate && duplicate.id !== draft?.savedId && (
        <View style={styles.duplicate}>
          <Text
            role="status"
            variant="secondaryStrong"
            color="info"
            style={styles.duplicateTitle}
          >
            {t('newRestaurant.duplicateWarning')}
          </Text>
          <RestaurantRow
            restaurant={duplicate}
            trailing={
              <Text variant="secondaryStrong" color="info">
                {t('newRestaurant.useDuplicate')}
              </Text>
            }
            onPress={() => onSelect(createRestaurantChoice(duplicate, city))}
          />
        </View>
      )}
      <RequiredTextField
        control={control}
        name="address"
        label={t('newRestaurant.address')}
        placeholder={t('newRestaurant.addressPlaceholder')}
        requiredMessage={t('newRestaurant.addressRequired')}
        maxLength={MAX_ADDRESS_LENGTH}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="isIndependent"
        rules={{ required: t('newRestaurant.independentRequired') }}
        render={({ field }) => (
          <Checkbox
            label={t('newRestaurant.independent')}
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      <HereSwitch
        position={position}
        onChange={value => setValue('position', value)}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <CategoryField value={field.value} onChange={field.onChange} />
        )}
      />
      <DiscardDialog
        isVisible={isConfirming}
        onConfirm={onBack}
        onCancel={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  duplicate: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.infoTint,
  },
  duplicateTitle: { paddingHorizontal: spacing.screen },
}));
