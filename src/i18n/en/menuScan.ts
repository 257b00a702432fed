export const menuScan = {} as const;
