export * from './age';
export * from './details';
export * from './distance';
export * from './price';
