import { useMemo, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/errors';
import { useRestaurant } from '../../../api/restaurants';
import {
  createDishMatcher,
  findOutlierBasis,
  parsePrice,
} from '../../../domain';
import { useEditedEntry } from '../../../offline/OfflineQueueContext';
import type {
  PriceReportPayload,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import type { LocalPhoto } from '../../../services';
import {
  convertChoicesToFields,
  readChoices,
  resolveChoices,
  type DishChoices,
} from '../dishChoices';
import { collapseWhitespace } from '../nameMatching';
import type { PriceOutlier } from '../OutlierDialog';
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
  choices: DishChoices;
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
    choices: readChoices(edited),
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
  const editedEntry = useEditedEntry(params.editedClientId);
  const form = useForm<AddMealValues>({
    defaultValues: getDefaultValues(
      params,
      editedEntry?.payload.kind === 'priceReport'
        ? editedEntry.payload
        : undefined,
    ),
  });
  const [chosenRestaurant, dishName] = useWatch({
    control: form.control,
    name: ['restaurant', 'dishName'],
  });

  const initial = useInitialRestaurant(params.restaurantId);
  const restaurant = chosenRestaurant ?? initial.restaurant;
  const restaurantId =
    restaurant?.type === 'existing' ? restaurant.id : undefined;
  const restaurantDetail = useRestaurant(restaurantId).data;
  const meals = restaurantDetail?.meals;
  const findDish = useMemo(() => createDishMatcher(meals ?? []), [meals]);
  const match = findDish(dishName);
  const knownMeal = match?.isExact ? match.dish : undefined;

  const [unconfirmed, setUnconfirmed] = useState<{
    payload: PriceReportPayload;
    outlier: PriceOutlier;
  } | null>(null);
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
      ...convertChoicesToFields(values.choices),
      photo: values.photo,
    };
    const basis = findOutlierBasis(price, {
      currentPrice: knownMeal?.currentPrice,
      referencePrice: (restaurantDetail ?? restaurant).city.referencePrice,
      isSideOrDrink: resolveChoices(values.choices, knownMeal).isSideOrDrink,
    });
    if (basis) {
      setUnconfirmed({
        payload,
        outlier: {
          dishName: knownMeal?.dishName ?? payload.dishName,
          price,
          basis,
        },
      });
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
    setUnconfirmed(null);
    if (isConfirmed && unconfirmed) {
      savePrices(unconfirmed.payload);
    } else {
      form.setFocus('price');
    }
  }

  return {
    form,
    isEditing: editedEntry !== undefined,
    restaurant,
    isRestaurantLoading: initial.isLoading,
    meals: meals ?? [],
    knownMeal,
    nearMatch: match?.isExact ? undefined : match?.dish,
    outlier: unconfirmed?.outlier,
    handleOutlierClose,
    isSaving,
    submit: () => form.handleSubmit(handleValidValues, handleErrors)(),
  };
}
