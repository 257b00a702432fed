import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/errors';
import type { MenuLine } from '../../../api/menuScans';
import type {
  MenuLinesPayload,
  QueuedMutation,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import { useSavePrices } from '../../prices/useSavePrices';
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
      knownMeals: readonly KnownMeal[];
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
  const [initialLines] = useState(() =>
    'editedEntry' in source
      ? convertQueuedLines(source.editedEntry.payload.lines)
      : convertScannedLines(source.scannedLines, source.knownMeals),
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

  const submit = form.handleSubmit(({ lines }) => {
    Keyboard.dismiss();
    savePrices({
      kind: 'menuLines',
      restaurant,
      lines: convertToPriceLines(lines, restaurant.city),
    });
  });

  return {
    form,
    lineArray,
    initialLineCount: initialLines.length,
    isSaving,
    submit,
  };
}
