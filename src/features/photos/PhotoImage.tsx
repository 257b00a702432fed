import type { ImageProps } from 'react-native';
import { resolveMediaUrl } from '../../api/client';
import { usePrivateImage, type Photo } from '../../api/photos';
import { RemoteImage } from '../../components/RemoteImage';

interface PhotoImageProps extends Pick<ImageProps, 'resizeMode'> {
  photo: Photo;
  size?: 'thumbnail' | 'full';
}

/** Fills its parent with a photo of any review status. The parent names it. */
export function PhotoImage({
  photo,
  size = 'thumbnail',
  resizeMode,
}: PhotoImageProps) {
  const path = size === 'full' ? photo.url : photo.thumbnailUrl;
  const isPublic = photo.status === 'approved';
  const { data: privateUri } = usePrivateImage(isPublic ? null : path);
  const uri = isPublic ? resolveMediaUrl(path) : privateUri;
  return uri ? <RemoteImage uri={uri} resizeMode={resizeMode} /> : null;
}
