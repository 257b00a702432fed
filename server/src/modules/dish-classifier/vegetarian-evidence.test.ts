import { expect, test } from 'vitest';
import { hasVegetarianEvidence } from './index.js';

test.each([
  'Falafel wrap (V)',
  'Dal [VG]',
  'Chili (GF, VE)',
  'Buddha bowl 🌱',
  'Risotto (v) (gf)',
  'Mushroom pie V',
  'Lentil soup VG GF',
])('the mark in %j is evidence', dishName => {
  expect(hasVegetarianEvidence({ dishName })).toBe(true);
});

test.each([
  'Veggie burger',
  'Veg. biryani',
  'Vegan chicken and chips',
  'Veg seekh kebab',
  'Lasagne (vegetarian)',
  'Plant-based bowl',
  'Hamburguesa vegana',
  'Pita végétarienne',
  'Vegetarischer Döner',
  'Vega kroket',
  'Burger wegetariański',
  'Vegetariánske rizoto',
  'Etsiz çiğ köfte',
  'Phở chay',
  'Nasi goreng vegetarian',
  'Mixed vegetable curry, vegan',
])('the name %j is evidence', dishName => {
  expect(hasVegetarianEvidence({ dishName })).toBe(true);
});

test.each([
  'Margherita pizza',
  'Vegetable soup',
  'Non-veg thali',
  'Thali (veg / non veg)',
  'Chicken and veg pie',
  'Beef with mixed veg',
  'Meat or veggie nachos',
  'Burger with vegan mayo',
  'Burger (vegan cheese)',
  'Pad thai (vegan option)',
  'Ramen (VO)',
  'Las Vegas roll',
  'Cơm cháy',
  'Bowl (auch vegan möglich)',
  'Henry V steak',
])('the name %j is no evidence', dishName => {
  expect(hasVegetarianEvidence({ dishName })).toBe(false);
});

test.each([
  'Vegetarian',
  'Veg main course',
  'Vegan & vegetarian',
  'Starters (Veg)',
  'Vegetarische Gerichte',
  'Món chay',
  'Dania wegetariańskie',
  'Bezmasá jídla',
])('the section %j is evidence', section => {
  expect(hasVegetarianEvidence({ dishName: 'House special', section })).toBe(
    true,
  );
});

test.each([
  'Non-Veg Starters',
  'Non Vegetarian',
  'Veg & Non-Veg',
  'Salads & vegetarian',
  'Vegetables',
  'Fish & vegetarian',
  'Vegetarian & seafood',
])('the section %j is no evidence', section => {
  expect(hasVegetarianEvidence({ dishName: 'House special', section })).toBe(
    false,
  );
});

test('a meat dish under a vegetarian heading is not vegetarian', () => {
  expect(
    hasVegetarianEvidence({ dishName: 'Chicken korma', section: 'Vegetarian' }),
  ).toBe(false);
});
