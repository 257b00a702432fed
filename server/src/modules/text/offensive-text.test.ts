import { expect, test } from 'vitest';
import { isOffensiveText } from './offensive-text.js';

test.each([
  'Shiitake ramen',
  'Shitake risotto',
  'Prawn cocktail',
  'Spotted dick',
  'Cumin lamb',
  'Pork butt',
  'Assam laksa',
  'Sea bass',
  'Cock-a-leekie soup',
  'Cockles',
  'Mole negro',
  'Negroni',
  'Rapeseed aioli',
  'Faggots and peas',
  'Phúc Long tea',
  'Fukuoka ramen',
  'Jerk chicken',
  'Chicken breast',
  'Kumquat tart',
  'Fagioli',
  'Pissaladière',
  'Analu_eats',
  'cassie',
  'scunthorpe_sam',
  'dickens',
  'titus',
])('accepts %j', text => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each([
  'Shit sandwich',
  'sh1t soup',
  'fuuuck burger',
  'fuckyou123',
  'big_dick_69',
  'BigDickEnergy',
  'asshole',
  'Cunt pie',
  'you_bitch',
  'n1gger',
  'Dick soup',
])('refuses %j', text => {
  expect(isOffensiveText(text)).toBe(true);
});
