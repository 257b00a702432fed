export const menuScanScreens = {};
