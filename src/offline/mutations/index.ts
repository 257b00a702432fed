import type { MutationKind, Payload, QueuedPayload } from '../queueTypes';
import { mealCorrectionHandler, reportHandler } from './corrections';
import { mealPhotoHandler } from './mealPhoto';
import { menuLinesHandler, priceReportHandler } from './prices';
import { removalHandler } from './removal';
import type { MutationHandler } from './types';
import { voteHandler } from './vote';

const HANDLERS: { [Kind in MutationKind]: MutationHandler<Payload<Kind>> } = {
  priceReport: priceReportHandler,
  menuLines: menuLinesHandler,
  mealPhoto: mealPhotoHandler,
  mealCorrection: mealCorrectionHandler,
  report: reportHandler,
  removal: removalHandler,
  vote: voteHandler,
};

/** Call the result with the same `payload`: the compiler cannot correlate the two. */
export function getHandler(payload: QueuedPayload) {
  return HANDLERS[payload.kind] as MutationHandler<QueuedPayload>;
}
