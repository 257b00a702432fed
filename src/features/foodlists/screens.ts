export const foodlistsScreens = {};
