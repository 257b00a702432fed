import { useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/errors';
import { useRestaurant } from '../../../api/restaurants';
import { isPriceOutlier, parsePrice } from '../../../domain';
import { useOfflineQueue } from '../../../offline/OfflineQueueContext';
import type {
  PriceReportPayload,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import type { LocalPhoto } from '../../../services';
import { isSideOrDrinkName } from '../isSideOrDrinkName';
import { collapseWhitespace, findMeal } from '../nameMatching';
import { useInitialRestaurant } from '../restaurant-picker/useInitialRestaurant';
import { useSavePrices } from '../useSavePrices';

export type AddMealParams = {
  restaurantId?: string;
  restaurant?: RestaurantChoice;
  dishName?: string;
  /** The queue entry to correct. */
  editedClientId?: string;
};

export interface AddMealValues {
  /** Null until the user picks one; the preselected restaurant applies meanwhile. */
  restaurant: RestaurantChoice | null;
  dishName: string;
  price: string;
  /** Null until the user touches the switch; the dish's preset applies meanwhile. */
  isSideOrDrink: boolean | null;
  photo: LocalPhoto | null;
}

function getDefaultValues(
  params: AddMealParams,
  edited: PriceReportPayload | undefined,
): AddMealValues {
  return {
    restaurant: edited?.restaurant ?? params.restaurant ?? null,
    dishName: edited?.dishName ?? params.dishName ?? '',
    price: edited?.price ?? '',
    isSideOrDrink: edited?.isSideOrDrink ?? null,
    photo: edited?.photo ?? null,
  };
}

/** The form field for each request field, including those of a new restaurant. */
const FORM_FIELDS: Record<string, keyof AddMealValues | undefined> = {
  dishName: 'dishName',
  price: 'price',
  name: 'restaurant',
  address: 'restaurant',
  lat: 'restaurant',
};

/** Returns the field that the server's rejection is about, or `root` for the whole form. */
function getRejectedField(error: unknown) {
  const [requestField = ''] =
    error instanceof ApiError ? Object.keys(error.fieldErrors) : [];
  return FORM_FIELDS[requestField] ?? 'root';
}

/** The Add meal form's values, what follows from them, and saving. */
export function useAddMealForm(params: AddMealParams) {
  const queue = useOfflineQueue();

  // Read once: the entry may be sent while the user is correcting it.
  const [editedEntry] = useState(() =>
    queue.getEntries().find(entry => entry.clientId === params.editedClientId),
  );
  const form = useForm<AddMealValues>({
    defaultValues: getDefaultValues(
      params,
      editedEntry?.payload.kind === 'priceReport'
        ? editedEntry.payload
        : undefined,
    ),
  });
  const [chosenRestaurant, dishName, chosenIsSideOrDrink] = useWatch({
    control: form.control,
    name: ['restaurant', 'dishName', 'isSideOrDrink'],
  });

  const initial = useInitialRestaurant(params.restaurantId);
  const restaurant = chosenRestaurant ?? initial.restaurant;
  const restaurantId =
    restaurant?.type === 'existing' ? restaurant.id : undefined;
  const meals = useRestaurant(restaurantId).data?.meals ?? [];
  const knownMeal = findMeal(meals, dishName);
  const isSideOrDrink =
    chosenIsSideOrDrink ??
    knownMeal?.isSideOrDrink ??
    isSideOrDrinkName(dishName);

  const [outlier, setOutlier] = useState<PriceReportPayload | null>(null);
  const { savePrices, isSaving } = useSavePrices(editedEntry, error =>
    form.setError(
      getRejectedField(error),
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    ),
  );

  function handleValidValues(values: AddMealValues) {
    const price = restaurant && parsePrice(values.price, restaurant.city).price;
    if (!restaurant || !price) {
      return;
    }
    Keyboard.dismiss();
    const payload: PriceReportPayload = {
      kind: 'priceReport',
      restaurant,
      dishName: collapseWhitespace(values.dishName),
      price,
      isSideOrDrink,
      photo: values.photo,
    };
    if (knownMeal && isPriceOutlier(price, knownMeal)) {
      setOutlier(payload);
    } else {
      savePrices(payload);
    }
  }

  /** The restaurant field takes no focus, so the keyboard closes to bring its error into view. */
  function handleErrors(errors: FieldErrors<AddMealValues>) {
    if (errors.restaurant) {
      Keyboard.dismiss();
    }
  }

  function handleOutlierClose(isConfirmed: boolean) {
    setOutlier(null);
    if (isConfirmed && outlier) {
      savePrices(outlier);
    } else {
      form.setFocus('price');
    }
  }

  return {
    form,
    isEditing: editedEntry !== undefined,
    restaurant,
    isRestaurantLoading: initial.isLoading,
    meals,
    knownMeal,
    isSideOrDrink,
    outlier,
    handleOutlierClose,
    isSaving,
    submit: () => form.handleSubmit(handleValidValues, handleErrors)(),
  };
}
