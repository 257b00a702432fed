import { Image, StyleSheet } from 'react-native';
import { resolveMediaUrl } from '../api/client';

/** Fills its parent, whose own content shows until the image at `path` loads, or if it cannot. */
export function MediaImage({ path }: { path: string }) {
  // The key stops a recycled list row from showing the previous row's image.
  return (
    <Image
      key={path}
      source={{ uri: resolveMediaUrl(path) }}
      style={StyleSheet.absoluteFill}
    />
  );
}
