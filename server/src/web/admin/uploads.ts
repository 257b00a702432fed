import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/api-error.js';

const MAX_FIELD_COUNT = 12;

/** The `parseBody` of a form that uploads files as `fieldName`. */
export function createUploadParser(
  fieldName: string,
  limits: { fileSize: number; files: number; fieldSize?: number },
): RequestHandler {
  const parseUpload = multer({
    defParamCharset: 'utf8',
    limits: { ...limits, fields: MAX_FIELD_COUNT },
  }).array(fieldName);
  return (request, response, next) =>
    parseUpload(request, response, (error: unknown) =>
      next(
        error &&
          new ApiError(
            413,
            'invalid_input',
            `Invalid multipart body: ${(error as Error).message}`,
          ),
      ),
    );
}

export function listUploadedFiles({ files }: Request): Express.Multer.File[] {
  return Array.isArray(files) ? files : [];
}
