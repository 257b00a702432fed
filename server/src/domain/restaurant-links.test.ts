import { expect, test } from 'vitest';
import { getDirectionsUrl, listContactLinks } from './restaurant-links.ts';

const NO_CONTACTS = {
  phone: null,
  whatsapp: null,
  website: null,
  menuUrl: null,
};

test('phone numbers become dialable links', () => {
  const restaurant = {
    ...NO_CONTACTS,
    phone: '+1 (512) 555-0142',
    whatsapp: '+91 98200 12345',
  };

  expect(listContactLinks(restaurant)).toEqual([
    { kind: 'call', url: 'tel:+15125550142' },
    { kind: 'whatsapp', url: 'https://wa.me/919820012345' },
  ]);
});

test.each([
  'javascript:alert(1)',
  'intent://scan#Intent;end',
  'fairplate://lists/1',
  'file:///menu.pdf',
  'https://',
])('%s is not offered as a website or a menu', url => {
  expect(
    listContactLinks({ ...NO_CONTACTS, website: url, menuUrl: url }),
  ).toEqual([]);
});

test('directions to a restaurant with no position search for its address', () => {
  const restaurant = {
    city: { name: 'Austin' },
    lat: null,
    lng: null,
    address: '5th & Main #2',
  };

  expect(getDirectionsUrl(restaurant, 'apple')).toBe(
    'https://maps.apple.com/?daddr=5th%20%26%20Main%20%232%2C%20Austin',
  );
});
