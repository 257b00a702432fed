import type { CreatedPriceReport } from '../../../api/prices';
import { isSamePrice } from '../../../domain';
import type {
  PriceReportPayload,
  QueuedMutation,
} from '../../../offline/queueTypes';

export type SavedVariant =
  | 'verified'
  | 'confirmed'
  | 'spotted'
  | 'superseded'
  | 'waiting'
  | 'retrying'
  | 'failed';

interface SavedState {
  payload: PriceReportPayload;
  report: CreatedPriceReport | undefined;
  entry: QueuedMutation | undefined;
  isOffline: boolean;
}

/** Selects the saved sheet's variant. Only a server response selects a success variant. */
export function getSavedVariant({
  payload,
  report,
  entry,
  isOffline,
}: SavedState): SavedVariant {
  if (!report) {
    if (entry && entry.status !== 'pending') {
      return 'failed';
    }
    return isOffline ? 'waiting' : 'retrying';
  }
  if (!isSamePrice(report.meal.currentPrice, payload.price)) {
    return 'superseded';
  }
  if (report.meal.label === 'spotted') {
    return 'spotted';
  }
  return report.matchedUser ? 'verified' : 'confirmed';
}
