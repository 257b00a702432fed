export * from './age';
export * from './currencySymbols';
export * from './details';
export * from './distance';
export * from './price';
