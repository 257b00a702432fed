import { z } from 'zod';

export const cityIdSchema = z.string().min(1).max(40);

export const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    countryName: z.string(),
    currency: z.string(),
    currencyDigits: z.int(),
    maxPrice: z.string(),
    referencePrice: z.string().nullable().meta({
      description:
        "The median of the restaurants' cheapest ranking meals in the city, else in its currency.",
    }),
    timeZone: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'City' });

export type CityResponse = z.output<typeof citySchema>;
