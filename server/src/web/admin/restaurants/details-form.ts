import { z } from 'zod';
import { CATEGORIES, DIETS } from '../../../models/restaurant.js';
import {
  latitudeSchema,
  longitudeSchema,
} from '../../../modules/geo/position.js';
import {
  MAX_OPENING_HOURS_LENGTH,
  parseOpeningHours,
} from '../../../modules/opening-hours/parse-opening-hours.js';
import { readCuisines } from '../../../modules/osm-import/categories.js';
import { findPhoneNumber } from '../../../modules/phone-numbers/parse-phone-number.js';
import { newRestaurantSchema } from '../../../modules/restaurants/schemas.js';
import { cleanText } from '../../../modules/text/schemas.js';
import { parseWebUrl } from '../../../modules/text/web-url.js';
import { allowBlank } from '../forms.js';
import { formatKey } from '../view-helpers.js';

/** Spread into the data of a page that shows the form. */
export const DETAILS_OPTIONS = {
  categoryOptions: CATEGORIES.map(category => [category, formatKey(category)]),
  dietOptions: DIETS.map(diet => [diet, formatKey(diet)]),
};

const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

// As Google Maps copies them, "30.26, -97.74", or as Apple Maps does, "30.26° N, 97.74° W".
const POSITION_PATTERN =
  /^\(?(-?\d+\.?\d*)°? ?([NS])?[,; ]+(-?\d+\.?\d*)°? ?([EW])?\)?$/;

function parsePosition(text: string) {
  const [, lat, latHemisphere, lng, lngHemisphere] =
    POSITION_PATTERN.exec(text.toUpperCase().replaceAll('−', '-')) ?? [];
  return positionSchema.safeParse({
    lat: latHemisphere === 'S' ? -Math.abs(Number(lat)) : Number(lat),
    lng: lngHemisphere === 'W' ? -Math.abs(Number(lng)) : Number(lng),
  }).data;
}

/** An optional text field. `parse` returns nothing for text that it cannot read, which shows `message`. */
function defineParsedField<Value>(
  maxLength: number,
  parse: (text: string) => Value | null | undefined,
  message: string,
) {
  return allowBlank(
    z
      .string()
      .trim()
      .max(maxLength)
      .transform((text, context) => {
        const value = parse(text);
        if (!value) {
          context.addIssue(message);
          return z.NEVER;
        }
        return value;
      }),
  );
}

/** A group of checkboxes sends a string for one checked box, and a hidden blank value so that it is sent with none. */
function defineCheckboxesField<const Value extends string>(
  values: readonly Value[],
) {
  return z
    .preprocess(
      value => [value].flat().filter(Boolean),
      z.array(z.enum(values)),
    )
    .exactOptional();
}

function defineListField(parse: (text: string) => string[]) {
  return z.string().max(2000).transform(parse).exactOptional();
}

/** A form that lacks one of the tag fields leaves it unchanged. `countryCode` applies to phone numbers that have no calling code. */
export function defineDetailsFormSchema(countryCode: string) {
  const phoneSchema = defineParsedField(
    40,
    text => findPhoneNumber(text, countryCode)?.number,
    'Enter a full phone number, with its area code.',
  );
  const urlSchema = defineParsedField(
    2000,
    parseWebUrl,
    'Enter a web address, such as example.com/menu.',
  );
  return z.object({
    name: newRestaurantSchema.shape.name,
    otherNames: defineListField(text =>
      text
        .split(';')
        .map(cleanText)
        .filter(name => name !== ''),
    ),
    category: z.enum(CATEGORIES),
    otherCategories: defineCheckboxesField(CATEGORIES),
    cuisines: defineListField(cuisine => readCuisines({ cuisine })),
    diets: defineCheckboxesField(DIETS),
    isWhollyVegetarian: z.stringbool().exactOptional(),
    address: allowBlank(newRestaurantSchema.shape.address).transform(
      address => address ?? '',
    ),
    position: defineParsedField(
      80,
      parsePosition,
      'Enter latitude and longitude, such as 30.2672, -97.7431.',
    ),
    phone: phoneSchema,
    whatsapp: phoneSchema,
    website: urlSchema,
    menuUrl: urlSchema,
    hours: defineParsedField(
      MAX_OPENING_HOURS_LENGTH,
      parseOpeningHours,
      'Give days with opening and closing times, such as Mo-Fr 11:00-22:00.',
    ),
  });
}
