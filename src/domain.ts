// The rules that the app applies offline. This is the only file of src/ that imports from server/.
export * from '../server/src/domain/compare-prices.ts';
export * from '../server/src/domain/currency-symbols.ts';
export * from '../server/src/domain/dish-name.ts';
export * from '../server/src/domain/distance.ts';
export * from '../server/src/domain/format-cuisine.ts';
export * from '../server/src/domain/format-price.ts';
export * from '../server/src/domain/illustration-kinds.ts';
export * from '../server/src/domain/limits.ts';
export * from '../server/src/domain/menu.ts';
export * from '../server/src/domain/opening-status.ts';
export * from '../server/src/domain/parse-price.ts';
export * from '../server/src/domain/restaurant-links.ts';
export * from '../server/src/domain/scanned-dishes.ts';
export * from '../server/src/domain/search-text.ts';
export * from '../server/src/domain/share-paths.ts';
export * from '../server/src/domain/search-terms.ts';
