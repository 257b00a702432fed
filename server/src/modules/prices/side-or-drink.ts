import { normalizeSearchText } from '../../domain/search-text.js';

const TERMS = [
  ...'water agua soda cola coke pepsi sprite fanta lemonade juice suco sumo jugo smoothie shake milkshake'.split(
    ' ',
  ),
  ...'tea chai coffee cafe espresso americano latte cappuccino mocha lassi buttermilk chaas horchata'.split(
    ' ',
  ),
  ...'beer cerveza cerveja lager wine vino vinho cider cocktail mojito drink drinks refresco'.split(
    ' ',
  ),
  ...'fries naan roti chapati papad papadum raita coleslaw dip'.split(' '),
  ...[
    'agua fresca',
    'hot chocolate',
    'onion rings',
    'garlic bread',
    'plain rice',
    'steamed rice',
    'white rice',
  ],
];
const SIZE_SUFFIX =
  /( (small|medium|large|regular|half|full|can|glass|bottle|\d+ ?(ml|cl|l|oz|pcs?)?))+$/;
// "Burger and fries" and "prawn cocktail" are meals although they end in a term.
const MEAL_PATTERN = /[&+]|\b(and|with|con|com|w|combo|meal|prawn|shrimp)\b/i;

/** The default of a new meal's "Drink or side" flag. The last words decide, so "coffee-rubbed brisket" is a meal. */
export function isSideOrDrinkName(dishName: string): boolean {
  const name = normalizeSearchText(dishName).replace(SIZE_SUFFIX, '');
  return (
    /^(side|extra|add) /.test(name) ||
    (!MEAL_PATTERN.test(dishName) &&
      TERMS.some(term => name === term || name.endsWith(` ${term}`)))
  );
}
