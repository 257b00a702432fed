import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/errors';
import type { MenuLine } from '../../../api/menuScans';
import { showToast } from '../../../components/Toast';
import { useOfflineQueue } from '../../../offline/OfflineQueueContext';
import type {
  MenuLinesPayload,
  QueuedMutation,
  RestaurantChoice,
} from '../../../offline/queueTypes';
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
  | { editedEntry: QueuedMutation<MenuLinesPayload> };

/** Names the field that the server refused, or `root`. The server counts only the lines it was sent. */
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
  const { t } = useTranslation('menuScan');
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const [initialLines] = useState(() =>
    'editedEntry' in source
      ? convertQueuedLines(source.editedEntry.payload.lines)
      : convertScannedLines(source.scannedLines, source.knownMeals),
  );
  const form = useForm<ReviewValues>({
    defaultValues: { lines: initialLines },
  });
  const lineArray = useFieldArray({ control: form.control, name: 'lines' });
  const [isSaving, setIsSaving] = useState(false);

  const submit = form.handleSubmit(async ({ lines }) => {
    Keyboard.dismiss();
    setIsSaving(true);
    const payload: MenuLinesPayload = {
      kind: 'menuLines',
      restaurant,
      lines: convertToPriceLines(lines, restaurant.city),
    };
    const outcome = await ('editedEntry' in source
      ? queue.replace(source.editedEntry, payload)
      : queue.submit(payload));
    if (outcome.status === 'rejected') {
      setIsSaving(false);
      form.setError(
        getRejectedField(outcome.error, lines),
        { message: getErrorMessage(outcome.error) },
        { shouldFocus: true },
      );
    } else if ('editedEntry' in source) {
      showToast(t(`review.edited.${outcome.status}`));
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.replace('MenuSaved', {
          clientId: outcome.clientId,
          payload,
        }),
      );
    }
  });

  return {
    form,
    lineArray,
    initialLineCount: initialLines.length,
    isSaving,
    submit,
  };
}
