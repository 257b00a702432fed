import type { MutationKind, Payload, QueuedPayload } from '../queueTypes';
import { mealCorrectionHandler, reportHandler } from './corrections';
import { mealPhotoHandler, restaurantPhotoHandler } from './photos';
import { cityHandler, mapsAppHandler } from './preferences';
import { menuLinesHandler, priceReportHandler } from './prices';
import { recommendationHandler } from './recommendation';
import { removalHandler } from './removal';
import type { MutationHandler } from './types';
import { voteHandler } from './vote';

const HANDLERS: { [Kind in MutationKind]: MutationHandler<Payload<Kind>> } = {
  priceReport: priceReportHandler,
  menuLines: menuLinesHandler,
  mealPhoto: mealPhotoHandler,
  restaurantPhoto: restaurantPhotoHandler,
  recommendation: recommendationHandler,
  mapsApp: mapsAppHandler,
  city: cityHandler,
  mealCorrection: mealCorrectionHandler,
  report: reportHandler,
  removal: removalHandler,
  vote: voteHandler,
};

/** Call the result with the same `payload`: the compiler cannot correlate the two. */
export function getHandler(payload: QueuedPayload) {
  return HANDLERS[payload.kind] as MutationHandler<QueuedPayload>;
}
