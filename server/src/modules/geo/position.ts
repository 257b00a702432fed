import { z } from 'zod';
import type { Position } from '../../domain/distance.js';
import { createFieldError } from '../../http/api-error.js';
import { parseNumberParameter } from '../../http/validation.js';

export type { Position };

/** Seven decimals are a centimetre. PostgreSQL's trigonometry underflows on far smaller values. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export const latitudeSchema = z
  .number()
  .min(-90)
  .max(90)
  .overwrite(roundDegrees);
export const longitudeSchema = z
  .number()
  .min(-180)
  .max(180)
  .overwrite(roundDegrees);

/** Spread into a query schema, and read with `readPosition`. */
export const positionParameters = {
  lat: parseNumberParameter(latitudeSchema).optional(),
  lng: parseNumberParameter(longitudeSchema).optional(),
};

export function readPosition({ lat, lng }: Partial<Position>): Position | null {
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  if (lat !== undefined || lng !== undefined) {
    throw createFieldError(
      'invalid_input',
      lat === undefined ? 'lat' : 'lng',
      'lat and lng must be given together',
    );
  }
  return null;
}
