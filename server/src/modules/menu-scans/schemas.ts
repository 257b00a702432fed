import { z } from 'zod';

const boxSchema = z
  .object({
    centerX: z.number(),
    centerY: z.number(),
    width: z.number(),
    height: z.number(),
    angle: z.number().meta({ description: 'Clockwise, in degrees.' }),
  })
  .meta({
    id: 'MenuLineBox',
    description:
      "The rotated rectangle of the upright photo that holds a line. Its center is measured from the photo's, and lengths are fractions of the photo's longer side.",
  });

const menuLineSchema = z
  .object({
    dish: z.string(),
    price: z.string().meta({
      description: "A decimal in the city's currency.",
      example: '8.50',
    }),
    section: z
      .string()
      .nullable()
      .meta({ description: 'The heading that the dish is listed under.' }),
    isSideOrDrink: z.boolean(),
    isVegetarian: z
      .boolean()
      .meta({ description: 'The menu marks the dish as vegetarian or vegan.' }),
    isLowConfidence: z
      .boolean()
      .meta({ description: 'The name or price was hard to read.' }),
    isOutlier: z
      .boolean()
      .meta({ description: 'The price is far from the rest of the page.' }),
    box: boxSchema.optional(),
  })
  .meta({ id: 'MenuLine' });

export const menuScanSchema = z
  .object({ lines: z.array(menuLineSchema) })
  .meta({ id: 'MenuScan' });
