import { isDeepStrictEqual } from 'node:util';
import type { Restaurant, ReviewReason } from '../../models/restaurant.js';
import type { ImportedFields } from './candidates.js';

export type RestaurantState = Pick<
  Restaurant,
  | 'id'
  | 'cityId'
  | 'externalPlaceId'
  | 'status'
  | 'removalReason'
  | 'chainKey'
  | 'chainEvidence'
  | 'reviewReason'
> & { isSuspectedChain: boolean };

/** A restaurant as an import reads and writes it. */
export interface RestaurantRecord {
  state: RestaurantState;
  fields: ImportedFields;
  isReviewed: boolean;
  /** Null for a restaurant that a user or the team added. */
  lastImport: LastImport | null;
}

export interface LastImport {
  /** Lacks the fields that were not yet imported when it ran. */
  fields: Partial<ImportedFields>;
  amenity: string | null;
  raisedReviewReason: ReviewReason | null;
}

/** The values that the schema gave to restaurants imported before these fields were. */
const FIELD_DEFAULTS: Partial<ImportedFields> = {
  otherNames: [],
  otherCategories: [],
  cuisines: [],
  diets: [],
  isWhollyVegetarian: false,
};

/** `importedFields`, except where the team changed a field since the last import. */
export function mergeFields(
  { fields, lastImport }: RestaurantRecord,
  importedFields: ImportedFields,
): ImportedFields {
  const lastFields = { ...FIELD_DEFAULTS, ...lastImport?.fields };
  // A job renews the intervals of seasonal hours, so only their source shows an edit.
  if (fields.hours?.source === lastFields.hours?.source) {
    lastFields.hours = fields.hours;
  }
  const lastValues = new Map(Object.entries(lastFields));
  const editedEntries = Object.entries(fields).filter(
    ([name, value]) => !isDeepStrictEqual(value, lastValues.get(name)),
  );
  return { ...importedFields, ...Object.fromEntries(editedEntries) };
}
