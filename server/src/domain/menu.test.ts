import { describe, expect, test } from 'vitest';
import {
  groupMenuSections,
  removeSectionQualifier,
  summarizeMenu,
} from './menu.ts';

describe('groupMenuSections', () => {
  const createMeal = (section: string | null) => ({
    section,
    isSideOrDrink: false,
  });
  const createSide = (section: string | null) => ({
    section,
    isSideOrDrink: true,
  });
  const listHeadings = (dishes: ReturnType<typeof createMeal>[]) =>
    groupMenuSections(dishes).map(section => section.heading);

  test('keeps the order of the sections of meals', () => {
    const dishes = ['Wraps', 'Plates', 'Wraps', 'Bowls'].map(createMeal);

    expect(listHeadings(dishes)).toEqual(['Wraps', 'Plates', 'Bowls']);
  });

  test('orders sections of meals, then of few meals, then of none', () => {
    const dishes = [
      createSide('Drinks'),
      createMeal('Starters'),
      createSide('Starters'),
      createSide('Starters'),
      createMeal('Plates'),
    ];

    expect(listHeadings(dishes)).toEqual(['Plates', 'Starters', 'Drinks']);
  });

  test('merges headings that differ in case or accents', () => {
    const dishes = ['Entrées', 'ENTREES'].map(createMeal);

    expect(listHeadings(dishes)).toEqual(['Entrées']);
  });

  test('separates the meals with no heading from the sides with none', () => {
    const sections = groupMenuSections([createSide(null), createMeal(null)]);

    expect(sections.map(section => section.mealCount)).toEqual([1, 0]);
  });
});

test.each([
  ['Chicken parmesan (Sandwiches)', 'SANDWICHES', 'Chicken parmesan'],
  ['Chicken parmesan (Large)', 'Sandwiches', 'Chicken parmesan (Large)'],
  ['Chicken parmesan (Sandwiches)', null, 'Chicken parmesan (Sandwiches)'],
])('%s in the section %s reads %s', (dishName, section, expectedName) => {
  expect(removeSectionQualifier({ dishName, section })).toBe(expectedName);
});

describe('summarizeMenu', () => {
  const createDish = (currentPrice: string, attributes = {}) => ({
    currentPrice,
    label: 'spotted',
    exclusionReason: null,
    ...attributes,
  });

  test('finds the cheapest and the median meal by numeric price', () => {
    const dishes = ['12.00', '9.50', '100.00'].map(price => createDish(price));

    expect(summarizeMenu(dishes)).toMatchObject({
      cheapestMeal: { currentPrice: '9.50' },
      typicalMeal: { currentPrice: '12.00' },
    });
  });

  test('takes the cheaper of two middle meals as typical', () => {
    const dishes = ['5', '6', '7', '8'].map(price => createDish(price));

    expect(summarizeMenu(dishes)?.typicalMeal.currentPrice).toBe('6');
  });

  test('ignores the price of a dish that does not rank', () => {
    const dishes = [
      createDish('0.80', { exclusionReason: 'low_price' }),
      createDish('8.00'),
    ];

    expect(summarizeMenu(dishes)?.cheapestMeal.currentPrice).toBe('8.00');
  });

  test('counts the verified among all dishes', () => {
    const dishes = [
      createDish('2.00', { exclusionReason: 'not_a_meal', label: 'verified' }),
      createDish('8.00'),
    ];

    expect(summarizeMenu(dishes)).toMatchObject({
      verifiedCount: 1,
      dishCount: 2,
    });
  });

  test('returns null if no meal ranks', () => {
    const dishes = [createDish('2.00', { exclusionReason: 'not_a_meal' })];

    expect(summarizeMenu(dishes)).toBeNull();
  });
});
