export function getPhotoUrl(
  photoId: string,
  size: 'thumbnail' | 'full',
): string {
  return `/media/${photoId}/${size}.jpg`;
}
