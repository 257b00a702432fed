import { z } from 'zod';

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
      .optional()
      .meta({ description: 'The menu marks the dish as vegetarian or vegan.' }),
    isLowConfidence: z
      .boolean()
      .meta({ description: 'The name or price was hard to read.' }),
    isOutlier: z
      .boolean()
      .meta({ description: 'The price is far from the rest of the page.' }),
  })
  .meta({ id: 'MenuLine' });

export const menuScanSchema = z
  .object({ lines: z.array(menuLineSchema) })
  .meta({ id: 'MenuScan' });
