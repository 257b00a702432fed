import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { FileStore, LocalPhoto } from '../services';
import { apiClient } from './client';
import { invalidateDependentQueries } from './invalidation';
import { api } from './request';
import { getRestaurantQueryKey, type RestaurantDetail } from './restaurants';
import { currentUserQueryKey } from './session';
import type { Schema } from './types';

export type Photo = Schema<'Photo'>;
export type RestaurantPhoto = Schema<'RestaurantPhoto'>;
export type PhotoCategory = RestaurantPhoto['category'];

/** A full-size photo takes minutes on a weak signal. */
const UPLOAD_TIMEOUT_MS = 180_000;

export const profilePhotoQueryKey = ['profilePhoto'] as const;

export interface RestaurantPhotoUpload {
  photo: LocalPhoto;
  category: PhotoCategory;
  /** A repeated upload with the same `clientId` returns the first photo. */
  clientId: string;
  mealId?: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export async function uploadRestaurantPhoto(
  fileStore: FileStore,
  restaurantId: string,
  { photo, category, clientId, mealId, onProgress }: RestaurantPhotoUpload,
) {
  const form = await fileStore.createPhotoForm(photo);
  form.append('category', category);
  form.append('clientId', clientId);
  if (mealId) {
    form.append('mealId', mealId);
  }
  return api.post('/restaurants/{id}/photos', {
    path: { id: restaurantId },
    body: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}

export function deletePhoto(photoId: string) {
  return api.delete('/photos/{id}', { path: { id: photoId } });
}

export function useDeleteRestaurantPhoto(restaurantId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePhoto,
    onSuccess: (_, photoId) => {
      queryClient.setQueryData<RestaurantDetail>(
        getRestaurantQueryKey(restaurantId),
        restaurant =>
          restaurant && {
            ...restaurant,
            photos: restaurant.photos.filter(photo => photo.id !== photoId),
          },
      );
      void invalidateDependentQueries(queryClient, 'photos');
    },
  });
}

/** The user's latest profile photo, whatever its review status, or null. */
export function useProfilePhoto() {
  return useQuery({
    queryKey: profilePhotoQueryKey,
    queryFn: async () => (await api.get('/me/photo')).photo,
  });
}

export function useUploadProfilePhoto(fileStore: FileStore) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (photo: LocalPhoto) =>
      api.put('/me/photo', {
        body: await fileStore.createPhotoForm(photo),
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    onSuccess: photo => queryClient.setQueryData(profilePhotoQueryKey, photo),
  });
}

/** Deletes the unapproved photo `replacementId`, which leaves the approved one. Without an id it deletes both. */
export function useDeleteProfilePhoto() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (replacementId: string | undefined) =>
      replacementId ? deletePhoto(replacementId) : api.delete('/me/photo'),
    onSuccess: () => {
      queryClient.setQueryData(profilePhotoQueryKey, null);
      void queryClient.invalidateQueries({ queryKey: profilePhotoQueryKey });
      return queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
    },
  });
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      typeof reader.result === 'string'
        ? resolve(reader.result)
        : reject(new Error(`Cannot read the ${blob.size}-byte image blob.`));
    reader.readAsDataURL(blob);
  });
}

/**
 * Loads an image that only its owner may read, as a data URI. That keeps the file out of
 * the system's image cache, which outlives the session. Disabled while `path` is null.
 */
export function usePrivateImage(path: string | null) {
  return useQuery({
    queryKey: ['privateImage', path],
    queryFn: path
      ? async ({ signal }) => {
          const { data } = await apiClient.get<Blob>(path, {
            responseType: 'blob',
            signal,
          });
          return readDataUri(data);
        }
      : skipToken,
    // A loaded image never changes. One that failed has no data, so it is stale and is refetched.
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { persist: false },
  });
}
