import { describe, expect, test } from 'vitest';
import { createCity, createRestaurant } from '../../test/factories.js';
import { createCityWithDishes, useSearchApp } from '../../test/search-app.js';

const { fetchResults, fetchRestaurantNames, fetchDishNames } = useSearchApp();

describe('spelling', () => {
  test.each([
    ['PAD THAI', 'Pad Thai House'],
    ['thai pad', 'Pad Thai House'],
    ['dona', 'Taquería Doña Luz'],
    ['taq lu', 'Taquería Doña Luz'],
    ['bens', 'Ben’s'],
    ["ben's", 'Bens'],
    ['boeuf', 'Bœuf'],
    ['dau', 'Đậu'],
    ['chiken', 'Chicken'],
    ['chickken', 'Chicken'],
    ['chikcen', 'Chicken'],
    ['xhicken', 'Chicken'],
    ['fried chiken', 'Fried Chicken'],
    ['nodles', 'Noodles'],
    ['tacos', 'Taco Stand'],
    ['fish and chips', 'Fish & Chips'],
    ['hammer heads', 'Hammerheads'],
    ['padthai', 'Pad Thai'],
    ['banhmi', 'Bánh Mì Saigon'],
    ['the', 'The Heron'],
    ['वड़ा', 'आनंद वड़ा पाव'],
    ['пельмен', 'Пельменная'],
    ['مطعم', 'مطعم الشام'],
    ['牛肉', '兰州牛肉面'],
    ['面', '兰州牛肉面'],
    ['ラーメン 札幌', '味の札幌ラーメン'],
    ['มันไก่', 'ข้าวมันไก่ประตูน้ำ'],
    ['찌개', '김치찌개집'],
    ['пелменная', 'Пельменная'],
    ['100%', '100% Vegan'],
    ['burger', 'Cheeseburger Joint'],
    ['ajs', 'A.J.’s Bar-B-Q'],
    ['aj bbq', 'A.J.’s Bar-B-Q'],
    ['barbecue', 'A.J.’s Bar-B-Q'],
    ["a.j.'s bar-b-q", 'AJs Barbecue'],
    ['st james', 'Saint James Deli'],
    ['saint james', 'St. James Deli'],
    ['curries', 'Curry Hut'],
    ['cheap tacos near me', 'Taco Stand'],
    ['tacos under $10', 'Taco Stand'],
    ['taco resturant', 'Taco Stand'],
    ['delicious tacos', 'Taco Stand'],
  ])('%s finds %s', async (query, name) => {
    const city = await createCity();
    await createRestaurant(city, { name, category: 'other' });

    expect(await fetchRestaurantNames(city, query)).toEqual([name]);
  });

  test.each(['%', '_', 't%a', 'l_z', '\\', '', '   '])(
    '%j is not a wildcard',
    async query => {
      const city = await createCity();
      await createRestaurant(city, { name: 'Taquería Luz' });

      expect(await fetchRestaurantNames(city, query)).toEqual([]);
    },
  );

  test('a typo that one dish shares still finds the usual spelling', async () => {
    const styles = ['Fried', 'Roast', 'Butter', 'Jerk', 'Lemon', 'Sesame'];
    const { city } = await createCityWithDishes({
      'Chiken wings': '9',
      ...Object.fromEntries(styles.map(style => [`${style} chicken`, '8'])),
    });

    const dishNames = await fetchDishNames(city, 'chiken');

    expect(dishNames[0]).toBe('Chiken wings');
    expect(dishNames).toContain('Jerk chicken');
  });

  test('a typo is corrected to a word that is one edit away, not a more common one that is two', async () => {
    const { city } = await createCityWithDishes({
      'Bánh mì': '6',
      'Bean soup': '5',
      'Bean taco': '4',
    });

    expect(await fetchDishNames(city, 'bahn')).toEqual(['Bánh mì']);
  });

  test('a typo is corrected to the word that co-occurs with the other terms', async () => {
    const { city } = await createCityWithDishes({
      'Bánh mì': '6',
      'Barn burger': '9',
      'Barn salad': '7',
    });

    expect(await fetchDishNames(city, 'bahn mi')).toEqual(['Bánh mì']);
  });

  test('a rare word is not replaced by a common one with another first letter', async () => {
    const styles = ['curry', 'soup', 'salad', 'rice', 'omelette', 'noodles'];
    const { city } = await createCityWithDishes({
      Chai: '3',
      ...Object.fromEntries(styles.map(style => [`Thai ${style}`, '8'])),
    });

    expect(await fetchDishNames(city, 'chai')).toEqual(['Chai']);
  });

  test('a correctly spelt word is not replaced by a similar one', async () => {
    const { city } = await createCityWithDishes({
      'Beef stew': '9',
      Beer: '4',
      'Root beer': '3',
    });

    expect(await fetchDishNames(city, 'beef')).toEqual(['Beef stew']);
  });
});

describe('dishes', () => {
  test.each([
    ['burger', 'Cheeseburger'],
    ['bacon burgers', 'Bacon cheeseburger'],
    ['mushroom burger', 'Mushroom cheeseburger'],
    ['blt', 'B.L.T.'],
    ['toasted blt', 'Toasted B.L.T.'],
    ['bbq ribs', 'Bar-B-Q ribs'],
    ['prawn curry', 'Shrimp curry'],
    ['牛肉面', '兰州牛肉面'],
  ])('%s finds %s', async (query, dishName) => {
    const { city } = await createCityWithDishes({ [dishName]: '9' });

    expect(await fetchResults(city, query)).toEqual({
      restaurants: [],
      dishes: [
        expect.objectContaining({
          meal: expect.objectContaining({ dishName }),
        }),
      ],
      lists: [],
    });
  });

  test('a word that only rhymes is not a compound', async () => {
    const { city } = await createCityWithDishes({
      'Half price wings': '5',
      'Fried rice': '8',
    });

    expect(await fetchDishNames(city, 'rice')).toEqual(['Fried rice']);
  });
});

describe("a restaurant's details", () => {
  test.each<[string, Parameters<typeof createRestaurant>[1]]>([
    ['ethiopian', { cuisines: ['ethiopian'] }],
    ['south indian restaurant', { cuisines: ['south_indian'] }],
    ['mexcan', { category: 'mexican' }],
    ['pizza', { otherCategories: ['pizza'] }],
    ['gluten free', { diets: ['gluten_free'] }],
    ['golden dragon', { otherNames: ['Golden Dragón'] }],
    ['baxter ave', { address: '14 Baxter Avenue' }],
    ['heron baxter', { address: '14 Baxter Avenue' }],
  ])('%s finds one with %j', async (query, details) => {
    const city = await createCity();
    await createRestaurant(city, { name: 'Corner Table', category: 'other' });
    await createRestaurant(city, {
      name: 'Night Heron',
      category: 'other',
      ...details,
    });

    expect(await fetchRestaurantNames(city, query)).toEqual(['Night Heron']);
  });

  test('a result has its address', async () => {
    const city = await createCity();
    await createRestaurant(city, {
      name: 'Heron',
      address: '14 Baxter Avenue',
    });

    expect((await fetchResults(city, 'heron')).restaurants).toMatchObject([
      { address: '14 Baxter Avenue' },
    ]);
  });
});

describe('correctedQuery', () => {
  test.each([
    ['fried chiken', 'fried chicken'],
    ['zesty chicken', 'chicken'],
    ['chicken', undefined],
  ])('for %s is %s', async (query, expected) => {
    const { city } = await createCityWithDishes({ 'Fried chicken': '9' });

    expect((await fetchResults(city, query)).correctedQuery).toBe(expected);
  });
});
