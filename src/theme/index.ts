export * from './artwork';
export * from './colors';
export * from './illustrations';
export * from './layout';
export * from './screenOptions';
export * from './typography';
