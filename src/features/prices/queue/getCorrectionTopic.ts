import type { CorrectionPayload } from '../../../offline/queueTypes';

/** Returns the row of the "What's wrong?" sheet that `payload` belongs to. */
export function getCorrectionTopic(payload: CorrectionPayload) {
  if (payload.kind === 'mealCorrection') {
    return payload.type;
  }
  const { reason } = payload;
  return reason === 'false_price' ||
    reason === 'offensive_dish_name' ||
    reason === 'wrong_details'
    ? 'other'
    : reason;
}

export type CorrectionTopic = ReturnType<typeof getCorrectionTopic>;
