import { expect, test } from 'vitest';
import { isFacilityName } from './facility-names.js';

test.each([
  'Dining Area',
  'Vending Area',
  'concession',
  'Premium Box Concessions',
  'Concession Stand 4',
  'North Gate Food Court',
  'Hostel-9 Canteen',
  'Cafeteria',
])('"%s" is a facility', name => {
  expect(isFacilityName(name)).toBe(true);
});

test.each([
  'The Canteen',
  'Kismet Dining Room',
  'French Concession Dumplings',
  'The Counter',
])('"%s" is not a facility', name => {
  expect(isFacilityName(name)).toBe(false);
});
