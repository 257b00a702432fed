import { describe, expect, it } from 'vitest';
import { findMisreadDishes } from './scanned-dishes.js';

const beefSalad = { dishName: 'Beef salad', currentPrice: '9.00' };

describe('findMisreadDishes', () => {
  it('finds a listed dish with one typo and the same price', () => {
    expect(
      findMisreadDishes([{ dish: 'Beef salaa', price: '9.00' }], [beefSalad]),
    ).toEqual([beefSalad]);
  });

  it('does not match a similar name at another price', () => {
    expect(
      findMisreadDishes([{ dish: 'Beet salad', price: '7.00' }], [beefSalad]),
    ).toEqual([undefined]);
  });

  it('does not match a dish that another line of the scan names', () => {
    const lines = [
      { dish: 'Beet salad', price: '9.00' },
      { dish: 'Beef salad', price: '9.00' },
    ];

    expect(findMisreadDishes(lines, [beefSalad])).toEqual([
      undefined,
      undefined,
    ]);
  });
});
