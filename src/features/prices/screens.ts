export const pricesScreens = {};
