import type { CreatedPriceReport } from '../../../api/prices';
import type { QueuedMutation } from '../../../offline/queueTypes';

const OUTCOME_VARIANTS = {
  new_price: 'spotted',
  confirmed: 'confirmed',
  verified: 'verified',
  too_old_to_pair: 'tooOldToPair',
  superseded: 'superseded',
  repeat: 'repeat',
  deleted: 'superseded',
} as const satisfies Record<CreatedPriceReport['outcome'], string>;

interface SavedState {
  report: CreatedPriceReport | undefined;
  entry: QueuedMutation | undefined;
  isOffline: boolean;
}

/** Selects the saved sheet's variant. Only a server response selects a success variant. */
export function getSavedVariant({ report, entry, isOffline }: SavedState) {
  if (report) {
    return OUTCOME_VARIANTS[report.outcome];
  }
  if (entry && entry.status !== 'pending') {
    return 'failed';
  }
  return isOffline ? 'waiting' : 'retrying';
}

export type SavedVariant = ReturnType<typeof getSavedVariant>;
