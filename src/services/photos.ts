/** An image file on the device. It is JSON-serialisable, and `uri` works as an Image source. */
export interface LocalPhoto {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Images that a library can hold and the API rejects. A picker converts them to JPEG. */
export const CONVERTED_MIME_TYPES = ['image/png', 'image/gif', 'image/webp'];

export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  | { status: 'picked'; photo: LocalPhoto }
  | { status: 'cancelled' | 'cameraDenied' | 'cameraUnavailable' | 'failed' };

export interface PhotoPickerService {
  /**
   * Resolves with a temporary JPEG or HEIC file and never rejects. iOS cannot present the picker
   * while a modal is closing, so call this after the modal has hidden.
   */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickerResult>;
}

export interface FileStore {
  /** Copies a picked photo to storage that outlives the process, and returns the copy. */
  persistPhoto: (photo: LocalPhoto) => Promise<LocalPhoto>;
  hasPhoto: (photo: LocalPhoto) => Promise<boolean>;
  /** Deletes a persisted photo. A missing file is not an error. */
  deletePhoto: (photo: LocalPhoto) => Promise<void>;
  /** Builds a multipart body with the file as the part `photo`. Append other fields to it. */
  createPhotoForm: (photo: LocalPhoto) => Promise<FormData>;
}
