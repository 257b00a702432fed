import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useSelectedLocation } from '../../../context/LocationContext';
import { useIsOffline } from '../../../offline/useIsOffline';
import { DishChoiceControls } from '../DishChoiceControls';
import { OutlierDialog } from '../OutlierDialog';
import { RestaurantField } from '../restaurant-picker/RestaurantField';
import { DishField } from './DishField';
import { PaidPriceField } from './PaidPriceField';
import { PhotoField } from './PhotoField';
import { useAddMealForm, type AddMealParams } from './useAddMealForm';

export function AddMealScreen({
  route,
}: StaticScreenProps<AddMealParams | undefined>) {
  const { t } = useTranslation('prices');
  const isOffline = useIsOffline();
  const { city } = useSelectedLocation();
  const params = route.params ?? {};
  const {
    form: { control, formState, setFocus },
    isEditing,
    restaurant,
    isRestaurantLoading,
    meals,
    knownMeal,
    nearMatch,
    outlier,
    handleOutlierClose,
    isSaving,
    submit,
  } = useAddMealForm(params);
  const currencyRules = restaurant?.city ?? city;
  // The keyboard opens at once only if no restaurant has to be chosen first.
  const [shouldFocus] = useState(restaurant !== null && !isEditing);
  const formError = formState.errors.root?.message;

  return (
    <FormScreen
      title={t(`addMeal.${isEditing ? 'editTitle' : 'title'}`)}
      leading="close"
      isDirty={formState.isDirty && !isSaving}
      footer={
        <>
          {formError && <Notice tone="danger" message={formError} />}
          <Button
            title={t('addMeal.save')}
            isLoading={isSaving}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t('addMeal.offline')} />}
      <Controller
        control={control}
        name="restaurant"
        rules={{
          validate: value =>
            (value ?? restaurant) !== null || t('restaurantField.required'),
        }}
        render={({ field, fieldState }) => (
          <RestaurantField
            value={restaurant}
            onChange={field.onChange}
            isLoading={isRestaurantLoading}
            // A preselection that arrives late clears the missing-restaurant error.
            error={
              restaurant && !field.value ? undefined : fieldState.error?.message
            }
          />
        )}
      />
      <DishField
        control={control}
        meals={meals}
        nearMatch={nearMatch}
        autoFocus={shouldFocus && !params.dishName}
        onDone={() => setFocus('price')}
      />
      {currencyRules && (
        <PaidPriceField
          control={control}
          rules={currencyRules}
          knownMeal={knownMeal}
          autoFocus={shouldFocus && Boolean(params.dishName)}
        />
      )}
      <Controller
        control={control}
        name="choices"
        render={({ field }) => (
          <Field label={t('choices.label')} isOptional>
            <DishChoiceControls
              choices={field.value}
              traits={knownMeal}
              hint={t(
                knownMeal || field.value.isSideOrDrink !== null
                  ? 'choices.hint'
                  : 'choices.unchosenHint',
              )}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <PhotoField value={field.value} onChange={field.onChange} />
        )}
      />
      {outlier && restaurant && (
        <OutlierDialog
          outliers={[outlier]}
          city={restaurant.city}
          onClose={handleOutlierClose}
        />
      )}
    </FormScreen>
  );
}
