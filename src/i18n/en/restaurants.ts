export const restaurants = {} as const;
