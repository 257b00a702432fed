export const photosScreens = {};
