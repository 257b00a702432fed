export * from './artwork';
export {
  labelStyles,
  type ColorName,
  type ColorPair,
  type PriceLabel,
  type TintName,
} from './colors';
export * from './darkMapStyle';
export * from './illustrations';
export * from './layout';
export * from './screenOptions';
export * from './ThemeContext';
export * from './themes';
export * from './typography';
