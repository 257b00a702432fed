import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseStreetAddress } from './street-address.js';

test.each([
  ['14 Pecan Row', 14, 'pecan row'],
  ['1200 South Lamar Boulevard, Austin, TX 78704', 1200, 's lamar blvd'],
  ['221B Baker St.', 221, 'baker st'],
  ['500 E 7th Street Suite 120', 500, 'e 7th st'],
  ['500 E 7th St #4', 500, 'e 7th st'],
  ['#12 Hill Road', 12, 'hill rd'],
  ['Shop No. 4, 27, Hill Road, Bandra', 27, 'hill rd'],
  ['Rua de São José 24', 24, 'r de sao jose'],
  ['Rua Augusta, 24, Lisboa', 24, 'r augusta'],
])('%j is number %i on %j', (address, houseNumber, street) => {
  expect(parseStreetAddress(address)).toEqual({
    houseNumber,
    streetWords: street.split(' '),
  });
});

test.each(['', 'Hill Road', 'Shop 4, Hill Road', '42', 'Behind the station'])(
  '%j has no house number',
  address => {
    expect(parseStreetAddress(address)).toBeNull();
  },
);

test('case, spacing and a trailing locality do not change the result', () => {
  const streetName = fc.constantFrom(
    'Pecan Row',
    'West Main Street',
    'Rua São João',
    'Hill Rd.',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      streetName,
      fc.string(),
      (houseNumber, street, locality) => {
        const typed = `  ${houseNumber}   ${street.toUpperCase()} , ${locality}`;

        expect(parseStreetAddress(typed)).toEqual(
          parseStreetAddress(`${houseNumber} ${street}`),
        );
      },
    ),
    { seed: 5 },
  );
});
