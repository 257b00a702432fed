import { createRestaurantDetail } from '../../test/factories/restaurants';
import { getDirectionsUrl, listContactLinks } from './restaurantLinks';

test('phone numbers become dialable links', () => {
  const restaurant = createRestaurantDetail({
    phone: '+1 (512) 555-0142',
    whatsapp: '+91 98200 12345',
  });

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
    listContactLinks(createRestaurantDetail({ website: url, menuUrl: url })),
  ).toEqual([]);
});

test('directions to a restaurant with no position search for its address', () => {
  const restaurant = createRestaurantDetail({
    lat: null,
    lng: null,
    address: '5th & Main #2',
  });

  expect(getDirectionsUrl(restaurant, 'apple')).toBe(
    'https://maps.apple.com/?daddr=5th%20%26%20Main%20%232%2C%20Austin',
  );
});
