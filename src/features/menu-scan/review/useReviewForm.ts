import { useMemo, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/errors';
import type { MenuLine } from '../../../api/menuScans';
import { useRestaurant } from '../../../api/restaurants';
import { createDishMatcher } from '../../../domain';
import type {
  MenuLinesPayload,
  QueuedMutation,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import { useSavePrices } from '../../prices/useSavePrices';
import { findOutlierLines, type OutlierLine } from './findOutlierLines';
import {
  convertQueuedLines,
  convertScannedLines,
  convertToPriceLines,
  isIncluded,
  type KnownMeal,
  type ReviewLine,
  type ReviewValues,
} from './reviewLines';

export type ReviewSource =
  | {
      photoUri: string;
      scannedLines: MenuLine[];
    }
  | { editedEntry: QueuedMutation & { payload: MenuLinesPayload } };

/** Returns the field that the server rejected, or `root`. The server counts only the lines it was sent. */
function getRejectedField(error: unknown, lines: ReviewLine[]) {
  const [path = ''] =
    error instanceof ApiError ? Object.keys(error.fieldErrors) : [];
  const [, sentIndex, fieldName] = path.split('.');
  const index = lines.flatMap((line, lineIndex) =>
    isIncluded(line) ? lineIndex : [],
  )[Number(sentIndex)];
  return index === undefined
    ? 'root'
    : (`lines.${index}.${fieldName === 'price' ? 'price' : 'dishName'}` as const);
}

/** The review's lines, and saving the ticked ones through the offline queue. */
export function useReviewForm(
  restaurant: RestaurantChoice,
  source: ReviewSource,
) {
  const restaurantDetail = useRestaurant(
    restaurant.type === 'existing' ? restaurant.id : undefined,
  ).data;
  const meals = restaurantDetail?.meals;
  const findDish = useMemo(
    () => createDishMatcher<KnownMeal>(meals ?? []),
    [meals],
  );
  const [outliers, setOutliers] = useState<
    [OutlierLine, ...OutlierLine[]] | null
  >(null);
  const [initialLines] = useState(() =>
    'editedEntry' in source
      ? convertQueuedLines(source.editedEntry.payload.lines)
      : convertScannedLines(source.scannedLines, meals ?? []),
  );
  const form = useForm<ReviewValues>({
    defaultValues: { lines: initialLines },
  });
  const lineArray = useFieldArray({ control: form.control, name: 'lines' });
  const { savePrices, isSaving } = useSavePrices(
    'editedEntry' in source ? source.editedEntry : undefined,
    error =>
      form.setError(
        getRejectedField(error, form.getValues('lines')),
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      ),
  );

  function saveLines() {
    savePrices({
      kind: 'menuLines',
      restaurant,
      lines: convertToPriceLines(form.getValues('lines'), restaurant.city),
    });
  }

  const submit = form.handleSubmit(({ lines }) => {
    Keyboard.dismiss();
    const [first, ...others] = findOutlierLines(
      lines,
      (restaurantDetail ?? restaurant).city,
      findDish,
    );
    if (first) {
      setOutliers([first, ...others]);
    } else {
      saveLines();
    }
  });

  function handleOutlierClose(isConfirmed: boolean) {
    setOutliers(null);
    if (isConfirmed) {
      saveLines();
    } else if (outliers) {
      form.setFocus(`lines.${outliers[0].index}.price`);
    }
  }

  return {
    form,
    lineArray,
    initialLineCount: initialLines.length,
    findDish,
    outliers,
    handleOutlierClose,
    isSaving,
    submit,
  };
}
