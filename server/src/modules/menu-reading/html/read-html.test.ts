import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createMenuHtml,
  DELI_LINES,
  GERMANY,
  listDishPrices,
  US,
} from '../../../test/menu-reading.js';
import { readHtml } from './read-html.js';

const DISHES = [
  [
    'Falafel wrap',
    'Chickpea fritters, tahini, pickles and salad in a warm flatbread.',
    '6.50',
  ],
  [
    'Lamb gyro',
    'Carved from the spit, with onion, tomato and garlic sauce.',
    '8.75',
  ],
  [
    'Chicken shawarma',
    'Marinated overnight, with fries, pickles and toum.',
    '7.95',
  ],
  ['Lentil soup', 'Red lentils, cumin and lemon, served with bread.', '5.00'],
] as const;
const EXPECTED = DISHES.map(([name, , price]) => `${name} ${price}`);

function readItems(html: string, locale = US) {
  return readHtml({ format: 'html', content: Buffer.from(html) }, locale).items;
}

function readLines(html: string, locale = US) {
  return listDishPrices(readItems(html, locale), locale);
}

function renderDishes(template: string) {
  return DISHES.map(([name, description, price], index) =>
    template
      .replaceAll('NAME', name)
      .replaceAll('TEXT', description)
      .replaceAll('PRICE', price)
      .replaceAll('UNITS', price.slice(0, 1))
      .replaceAll('CENTS', price.slice(2))
      .replaceAll('NUMBER', String(index + 11)),
  ).join('');
}

describe.each([
  ['cards', '<div><h3>NAME</h3><p>TEXT</p><span>$PRICE</span></div>'],
  [
    'cards with the price first',
    '<div><span>$PRICE</span><h3>NAME</h3><p>TEXT</p></div>',
  ],
  [
    'cards with the price twice',
    '<div><i class="top">$PRICE</i><div class="title">NAME</div><p>TEXT</p><p class="end">$PRICE</p></div>',
  ],
  [
    'cards with a badge and a button',
    '<div><h5>Daily special</h5><h4>NAME</h4><p>$PRICE</p><a>Add to cart</a></div>',
  ],
  ['siblings with no card', '<h3>NAME</h3><p>TEXT PRICE</p>'],
  ['line breaks', '<b>NAME</b> .... PRICE<br>TEXT<br>'],
  ['one line each', '<p>NAME - TEXT $PRICE</p>'],
  [
    'numbered rows',
    '<table><tr><td>NUMBER</td><td>NAME<br><small>TEXT</small></td><td>PRICE</td></tr></table>',
  ],
  ['numbered names', '<p>NUMBER. NAME $PRICE</p>'],
  ['raised cents', '<p>NAME <sup>$</sup>UNITS<sup>CENTS</sup></p>'],
  ['struck-out old prices', '<p>NAME <del>$12.00</del> $PRICE</p>'],
  [
    'surcharges',
    '<div><h3>NAME</h3><b>$PRICE</b><p>Add feta $1.50, egg $1.00</p></div>',
  ],
  [
    'ratings and quantities',
    '<div><span>4.8</span><h3>NAME</h3><p>$PRICE</p><button>-</button><b>1</b><button>+</button></div>',
  ],
  [
    'siblings with the price first',
    '<p class="a">$PRICE</p><h6>NAME</h6><p>TEXT</p>',
  ],
  ['preformatted text', '<pre>NAME   PRICE\nTEXT</pre>'],
  [
    'price-list classes',
    '<li class="price-item"><span>NAME</span> <span>PRICE</span></li>',
  ],
  ['calories', '<div><h3>NAME</h3><p>NUMBER0 kcal</p><p>PRICE</p></div>'],
])('a menu of %s', (_layout, template) => {
  const html = `<h2>Middle Eastern</h2>${renderDishes(template)}`;

  test('gives each dish its price', () => {
    expect(readLines(html)).toEqual(EXPECTED);
  });

  test('gives each dish its section', () => {
    expect(readItems(html).map(item => item.section)).toEqual(
      DISHES.map(() => 'Middle Eastern'),
    );
  });
});

test('a column of names pairs with the column of prices beside it', () => {
  expect(
    readLines(
      `<div>${renderDishes('<p>NAME</p>')}</div><div>${renderDishes('<p>$PRICE</p>')}</div>`,
    ),
  ).toEqual(EXPECTED);
});

test('a table’s column headings name the sizes, also beside an empty cell', () => {
  const html = `<table><tr><th></th><th>10"</th><th>14"</th></tr>
    <tr><td>Cheese pizza</td><td>9</td><td>13</td></tr>
    <tr><td>Pepperoni pizza</td><td>11</td><td>15</td></tr>
    <tr><td>Sausage pizza</td><td></td><td>18</td></tr></table>`;

  expect(readLines(html)).toEqual([
    'Cheese pizza (10") 9.00',
    'Cheese pizza (14") 13.00',
    'Pepperoni pizza (10") 11.00',
    'Pepperoni pizza (14") 15.00',
    'Sausage pizza (14") 18.00',
  ]);
});

test('priced lines inside a card are variants of its dish', () => {
  const html = `${renderDishes('<div><h3>NAME</h3><p>$PRICE</p></div>')}<div><h3>Calamari</h3><p>Grilled $12</p><p>Fried $13</p></div>`;

  expect(readLines(html).slice(-2)).toEqual([
    'Calamari (Grilled) 12.00',
    'Calamari (Fried) 13.00',
  ]);
});

test('unpriced dishes take the price of their heading', () => {
  const html = `${renderDishes('<div><b>NAME</b> $PRICE</div>')}<h2>Sides $3</h2><div><b>Fries</b></div><div><b>Rice</b></div>`;

  expect(readLines(html).slice(-2)).toEqual(['Fries 3.00', 'Rice 3.00']);
});

test('volumes and allergen codes are not prices', () => {
  const html = createMenuHtml(
    'Pils 0,33 l 3,50 €',
    'Schnitzel<sup>1,3</sup> 14,90 €',
    'Gulaschsuppe (a, c) 6,- €',
  );

  expect(readLines(html, GERMANY)).toEqual([
    'Pils 0,33 l 3.50',
    'Schnitzel 14.90',
    'Gulaschsuppe 6.00',
  ]);
});

describe('schema.org data', () => {
  const menu = {
    '@type': 'MenuSection',
    name: 'Wraps',
    hasMenuItem: [
      {
        '@type': 'MenuItem',
        name: 'Kafta wrap',
        offers: { price: 8.5, priceCurrency: 'USD' },
      },
    ],
  };
  const script = `<script type="application/ld+json">${JSON.stringify({ '@graph': [menu] })}</script>`;

  test('is read when the page shows no prices', () => {
    expect(readItems(script)).toMatchObject([
      { name: 'Kafta wrap', section: 'Wraps', prices: [{ amount: '8.50' }] },
    ]);
  });

  test('is ignored when the page shows prices', () => {
    expect(readItems(script + createMenuHtml(...DELI_LINES))).toHaveLength(3);
  });
});

test.each([
  [
    'opening hours',
    [
      'Monday 11.00 - 22.00',
      'Tuesday 11.00 - 22.00',
      'Sunday lunch 12.00 - 16.00',
      'Tel. 0561 123456',
    ],
  ],
  [
    'room rates',
    [
      'Single room $65',
      'Double room with breakfast $95',
      'Family room with breakfast $120',
    ],
  ],
  ['merchandise', ['Burger T-shirt $20', 'Pizza hoodie $45', 'Gift card $25']],
  ['statistics', ['Years of pizza 25', 'Happy guests 900', 'Awards 12']],
  [
    'dishes with quantities',
    ['Chicken wings, 6 pcs', 'Pizza 12"', 'Cola 0.33 l', 'Steak 12 oz'],
  ],
  [
    'prices in another currency',
    ['Falafel wrap €6.50', 'Lamb gyro €8.75', 'Lentil soup €5.00'],
  ],
])('a page of %s gives no lines', (_kind, lines) => {
  expect(readLines(createMenuHtml(...lines))).toEqual([]);
});

test('any mix of tags, words and numbers gives only valid lines', () => {
  const fragments = [
    '<p>',
    '</p>',
    '<td>',
    '<table>',
    '<tr>',
    '<br>',
    '<h3>',
    '</h3>',
    '<sup>',
    'Pizza',
    'Soup',
    'Large',
    ' ',
    '/',
    '$',
    '12',
    '.50',
    '0',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...fragments), {
        minLength: 60,
        maxLength: 200,
      }),
      parts => {
        readLines(parts.join('')).forEach(line =>
          expect(line).toMatch(/^\S.{0,79} \d+\.\d\d$/),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('an image inside a link is not listed as a file to read', () => {
  const html =
    '<a href="subs.html"><img src="thumbnail.jpg"></a><img src="subs.jpg">';

  const { links } = readHtml(
    { format: 'html', content: Buffer.from(html) },
    US,
  );

  expect(links.map(link => link.href)).toEqual(['subs.html', 'subs.jpg']);
});
