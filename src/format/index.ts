export {
  formatPrice,
  formatShortPrice,
  getCurrencySymbol,
  type CurrencyFormat,
} from '../domain';
export * from './age';
export * from './category';
export * from './clockTime';
export * from './details';
export * from './distance';
export * from './timeZone';
