export const restaurantsScreens = {};
