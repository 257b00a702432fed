import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, getErrorMessage } from '../../api/errors';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import {
  useEditedEntry,
  useOfflineQueue,
} from '../../offline/OfflineQueueContext';
import type {
  CorrectionPayload,
  Payload,
  SubmitOutcome,
} from '../../offline/queueTypes';
import { collapseWhitespace } from '../prices/nameMatching';

export type CorrectionFormParams = {
  draft: CorrectionPayload;
  /** The queue entry that `draft` came from, which the form replaces. */
  editedClientId?: string;
};

export interface CorrectionValues {
  dishName: string;
  reason: Payload<'report'>['reason'];
  note: string;
}

function getDefaultValues(draft: CorrectionPayload): CorrectionValues {
  const note = draft.note ?? '';
  return draft.kind === 'report'
    ? { dishName: '', reason: draft.reason, note }
    : { dishName: draft.newDishName ?? draft.dishName, reason: 'other', note };
}

function buildPayload(
  draft: CorrectionPayload,
  values: CorrectionValues,
): CorrectionPayload {
  const note = values.note.trim() || undefined;
  if (draft.kind === 'report') {
    return { ...draft, reason: values.reason, note };
  }
  const newDishName =
    draft.type === 'wrong_name'
      ? collapseWhitespace(values.dishName)
      : undefined;
  return { ...draft, newDishName, note };
}

function getRejectedField(error: unknown) {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  return (
    (['dishName', 'note'] as const).find(name => name in fieldErrors) ?? 'root'
  );
}

function getOutcomeKey(
  outcome: Exclude<SubmitOutcome, { status: 'rejected' }>,
) {
  if (outcome.status === 'waiting') {
    return 'queued';
  }
  return outcome.result.correction?.status === 'applied'
    ? 'applied'
    : 'inReview';
}

/** Sends a correction through the offline queue, then closes its form. A guest signs in first. */
export function useCorrectionForm({
  draft,
  editedClientId,
}: CorrectionFormParams) {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const requireUser = useRequireUser();
  const form = useForm({ defaultValues: getDefaultValues(draft) });
  const editedEntry = useEditedEntry(editedClientId);

  const submission = useMutation({
    mutationFn: (payload: CorrectionPayload) =>
      queue.submitOrThrow(payload, editedEntry),
    onSuccess: outcome => showToast(t(`outcomes.${getOutcomeKey(outcome)}`)),
    onError: error =>
      navigation.isFocused()
        ? form.setError(getRejectedField(error), {
            message: getErrorMessage(error),
          })
        : showToast(getErrorMessage(error), 'error'),
  });

  // An effect, so that the unsaved-changes guard is disabled before navigating.
  useEffect(() => {
    if (submission.isSuccess) {
      navigation.goBack();
    }
  }, [submission.isSuccess, navigation]);

  return {
    form,
    isSending:
      form.formState.isSubmitting ||
      submission.isPending ||
      submission.isSuccess,
    submit: form.handleSubmit(values =>
      requireUser(
        () => submission.mutate(buildPayload(draft, values)),
        'report',
      ),
    ),
  };
}
