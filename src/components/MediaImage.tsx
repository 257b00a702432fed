import { resolveMediaUrl } from '../api/client';
import { RemoteImage } from './RemoteImage';

/** Fills its parent, whose own content shows until the image at `path` loads, or if it cannot. */
export function MediaImage({ path }: { path: string }) {
  return <RemoteImage uri={resolveMediaUrl(path)} />;
}
