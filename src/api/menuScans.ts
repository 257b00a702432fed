import type { FileStore, LocalPhoto } from '../services';
import { api } from './request';
import type { Schema } from './types';

export type MenuLine = Schema<'MenuLine'>;
export type MenuLineBox = Schema<'MenuLineBox'>;

interface MenuScanRequest {
  photo: LocalPhoto;
  cityId: string;
  /** The only timeout: the client's own would report a slow scan as being offline. */
  signal: AbortSignal;
}

export async function scanMenu(
  fileStore: FileStore,
  { photo, cityId, signal }: MenuScanRequest,
): Promise<MenuLine[]> {
  const form = await fileStore.createPhotoForm(photo);
  form.append('cityId', cityId);
  const { lines } = await api.post('/menu-scans', {
    body: form,
    signal,
    timeout: 0,
  });
  return lines;
}
