import { ApiError } from '../../api/errors';
import { deletePhoto } from '../../api/photos';
import { deletePriceReport } from '../../api/prices';
import type { Payload } from '../queueTypes';
import type { MutationHandler } from './types';

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) {
    throw error;
  }
}

export const removalHandler: MutationHandler<Payload<'removal'>> = {
  changes: ['prices', 'photos'],
  async send({ reportIds, photoId }) {
    if (photoId) {
      await deletePhoto(photoId).catch(ignoreNotFound);
    }
    for (const reportId of reportIds) {
      await deletePriceReport(reportId).catch(ignoreNotFound);
    }
    return {};
  },
};
