import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import type { PricesPayload, QueuedMutation } from '../../offline/queueTypes';

const SAVED_ROUTES = { priceReport: 'PriceSaved', menuLines: 'MenuSaved' };

/**
 * Saves a form's prices through the queue, then leaves the form. `editedEntry` is the entry
 * that they correct. `onRejected` receives the server's rejection while the form is open.
 */
export function useSavePrices(
  editedEntry: QueuedMutation | undefined,
  onRejected: (error: unknown) => void,
) {
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const requireUser = useRequireUser();
  const [isSaving, setIsSaving] = useState(false);
  // Validation is asynchronous, so a second tap can arrive before the button is disabled.
  const isSaveStarted = useRef(false);

  async function submitPayload(payload: PricesPayload) {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    setIsSaving(true);
    const outcome = await (editedEntry
      ? queue.replace(editedEntry, payload)
      : queue.submit(payload));
    // The user can close the form meanwhile. A navigation would then act on another route.
    const isFormOpen = navigation.isFocused();

    if (outcome.status === 'rejected') {
      isSaveStarted.current = false;
      setIsSaving(false);
      if (isFormOpen || editedEntry) {
        onRejected(outcome.error);
      } else {
        // Nothing else holds the input. The queue keeps it, with the reason and Edit.
        await queue.enqueue(payload);
      }
    } else if (isFormOpen && !editedEntry) {
      const params = { clientId: outcome.clientId, payload };
      navigation.dispatch(
        StackActions.replace(SAVED_ROUTES[payload.kind], params),
      );
    } else {
      showToast(t(`saveOutcomes.${outcome.status}`));
      if (isFormOpen) {
        navigation.goBack();
      }
    }
  }

  /** Prompts for sign-in first if the session ended while the form was open. */
  function savePrices(payload: PricesPayload) {
    requireUser(() => void submitPayload(payload), 'addPrice');
  }

  return { savePrices, isSaving };
}
