import type { FileStore, LocalPhoto } from '../services';
import { apiClient } from './client';
import type { ResponseBody, Schema } from './types';

export type MenuLine = Schema<'MenuLine'>;

interface MenuScanRequest {
  photo: LocalPhoto;
  cityId: string;
  /** The only time limit: the client's own would report a slow scan as being offline. */
  signal: AbortSignal;
}

export async function scanMenu(
  fileStore: FileStore,
  { photo, cityId, signal }: MenuScanRequest,
): Promise<MenuLine[]> {
  const form = await fileStore.createPhotoForm(photo);
  form.append('cityId', cityId);
  const { data } = await apiClient.postForm<
    ResponseBody<'/menu-scans', 'post'>
  >('/menu-scans', form, { signal, timeout: 0 });
  return data.lines;
}
