import { normalizeName } from './nameMatching';

/** Nouns that make a name a drink or side when they end it: "mango lassi", but not "coffee cake". */
const FINAL_NOUNS = new Set(
  `ale americano beer cappuccino chaas chai cider cocktail coffee coke cola coleslaw espresso
  fanta fries horchata juice kombucha lager lassi latte lemonade margarita milk milkshake mocha
  mojito naan papad pepsi raita sangria shake slaw smoothie soda sprite tea water wine`.split(
    /\s+/,
  ),
);

/** Nouns that do so when they start it: "side of rice", "agua fresca". */
const INITIAL_NOUNS = new Set(
  `agua bica cafe cerveja cerveza cha galao jugo refresco side suco sumo vinho
  vino`.split(/\s+/),
);

const CONJUNCTION_PATTERN = / (?:and|with|con|com|y|e) |[&+,]/;
const SIZE_PATTERN = /\(.*?\)|\d+ ?(?:ml|cl|oz|l)\b/g;

/** Presets the "Drink or side" switch. A combination such as "burger and fries" is a meal. */
export function isSideOrDrinkName(dishName: string): boolean {
  const name = normalizeName(dishName).replace(SIZE_PATTERN, '');
  const [firstItem = ''] = name.split(CONJUNCTION_PATTERN);
  const words = firstItem.trim().split(' ');
  return (
    FINAL_NOUNS.has(words[words.length - 1] ?? '') ||
    INITIAL_NOUNS.has(words[0] ?? '')
  );
}
