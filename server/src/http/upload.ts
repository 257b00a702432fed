import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { MAX_PHOTO_BYTES } from '../domain/limits.js';
import { ApiError, createFieldError } from './api-error.js';

const parseMultipartBody = promisify(
  multer({
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  }).single('photo'),
);

/** Reads the multipart file `photo` into memory, and the other fields into `request.body`. */
export async function readUploadedPhoto(
  request: Request,
  response: Response,
): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw createFieldError(
        'photo_too_large',
        'photo',
        `must be at most ${MAX_PHOTO_BYTES} bytes`,
      );
    }
    if (error instanceof multer.MulterError && error.field) {
      throw createFieldError('invalid_input', error.field, error.message);
    }
    throw new ApiError(
      422,
      'invalid_input',
      `Invalid multipart body: ${String(error)}`,
    );
  }
  if (!request.file) {
    throw createFieldError(
      'invalid_input',
      'photo',
      'a multipart file is required',
    );
  }
  return request.file.buffer;
}
