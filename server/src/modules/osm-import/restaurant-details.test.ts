import { expect, test } from 'vitest';
import { readRestaurantDetails } from './restaurant-details.js';

test.each([
  [{ cuisine: 'american;Tex-Mex;pizza' }, 'mexican'],
  [{ cuisine: 'south_indian, chinese' }, 'indian'],
  [{ cuisine: 'burger', name: 'Taquería Luz' }, 'burgers'],
  [{ name: 'Taquería Luz' }, 'mexican'],
  [{ 'diet:vegan': 'only' }, 'vegetarian'],
  [{ amenity: 'cafe' }, 'cafe'],
  [{ amenity: 'restaurant', cuisine: 'constructor' }, 'other'],
])('the category of %o is %s', (tags, expectedCategory) => {
  expect(readRestaurantDetails(tags, 'US').category).toBe(expectedCategory);
});

test.each([
  ['US', '12 Pecan Row'],
  ['PT', 'Pecan Row 12'],
])('an address in %s reads %s', (countryCode, expectedAddress) => {
  const tags = { 'addr:housenumber': '12', 'addr:street': 'Pecan Row' };
  expect(readRestaurantDetails(tags, countryCode).address).toBe(
    expectedAddress,
  );
});

test.each([
  ['(512) 555-0100', '+15125550100'],
  ['512.555.0100', '+15125550100'],
  ['123;+1 512 555 0100', '+15125550100'],
  ['+15125550100 +15125550101', '+15125550100'],
  ['+1 512 555 0100 / 555 0101', '+15125550100'],
  ['ask at the counter', null],
])('the phone %s is stored as %s', (phone, expectedPhone) => {
  expect(readRestaurantDetails({ phone }, 'US').phone).toBe(expectedPhone);
});

test('a wa.me link gives the WhatsApp number', () => {
  const tags = { 'contact:whatsapp': 'https://wa.me/15125550100' };
  expect(readRestaurantDetails(tags, 'PT').whatsapp).toBe('+15125550100');
});

test.each([
  ['www.luz.example/menu', 'https://www.luz.example/menu'],
  ['http://luz.example;https://other.example', 'http://luz.example/'],
  ['javascript:alert(1)', null],
  ['http//luz.example', null],
  ['yes', null],
])('the link %s is stored as %s', (link, expectedUrl) => {
  expect(
    readRestaurantDetails({ website: link, 'website:menu': link }, 'US'),
  ).toMatchObject({ website: expectedUrl, menuUrl: expectedUrl });
});

test.each([
  [{ cuisine: 'pizza;italian' }, ['italian']],
  [{ cuisine: 'indian', 'diet:vegetarian': 'yes' }, ['vegetarian']],
  [{ 'diet:vegan': 'yes' }, ['vegetarian']],
  [{ cuisine: 'sushi;japanese' }, []],
])('the other categories of %o are %j', (tags, expectedCategories) => {
  expect(readRestaurantDetails(tags, 'US').otherCategories).toEqual(
    expectedCategories,
  );
});

test('keeps every cuisine, in snake case', () => {
  const tags = { cuisine: 'korean; South Indian,_tex-mex;Korean' };
  expect(readRestaurantDetails(tags, 'US').cuisines).toEqual([
    'korean',
    'south_indian',
    'tex_mex',
  ]);
});

test('keeps the diets that are catered for', () => {
  const tags = {
    'diet:vegan': 'yes',
    'diet:halal': 'only',
    'diet:kosher': 'no',
    'diet:gluten_free': 'limited',
  };
  expect(readRestaurantDetails(tags, 'US').diets).toEqual([
    'vegetarian',
    'vegan',
    'halal',
  ]);
});

test.each([
  [{ 'diet:vegetarian': 'only' }, true],
  [{ 'diet:vegan': 'only' }, true],
  [{ cuisine: 'vegan' }, true],
  [{ name: 'Anand Pure Veg' }, true],
  [{ 'diet:vegetarian': 'yes' }, false],
  [{ cuisine: 'burger;vegetarian' }, false],
  [{ name: 'Anand Veg & Non-Veg' }, false],
  [{ name: 'Anand Veg', 'diet:meat': 'yes' }, false],
  [{ name: 'Las Vegas Diner' }, false],
])('isWhollyVegetarian of %o is %s', (tags, expectedValue) => {
  expect(readRestaurantDetails(tags, 'IN').isWhollyVegetarian).toBe(
    expectedValue,
  );
});

test('keeps translations and alternative names that differ from the name', () => {
  const tags = {
    name: 'Café Anand',
    'name:en': 'Cafe Anand',
    'name:hi': 'आनंद',
    alt_name: 'Anand Bhavan;Anands',
    'name:etymology': 'Joy',
  };
  expect(readRestaurantDetails(tags, 'IN').otherNames).toEqual([
    'आनंद',
    'Anand Bhavan',
    'Anands',
  ]);
});

test('a slash after an area code is part of the phone number', () => {
  expect(readRestaurantDetails({ phone: '030/28045678' }, 'DE').phone).toBe(
    '+493028045678',
  );
});
