export const foodlists = {} as const;
