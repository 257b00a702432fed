import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { GERMANY, listDishPrices, US } from '../../../test/menu-reading.js';
import { readCsv, readExcel } from './read-spreadsheet.js';

function readLines(text: string) {
  return listDishPrices(readCsv(text, GERMANY).items, GERMANY);
}

test.each([
  ['commas', 'Dish,Price\nFalafel wrap,6.50\nLamb gyro,9'],
  [
    'semicolons and decimal commas',
    'Dish;Price\r\nFalafel wrap;6,50\r\nLamb gyro;9,00\r\n',
  ],
  [
    'quoted decimal commas',
    '"Dish","Price"\n"Falafel wrap","6,50"\n"Lamb gyro","9"',
  ],
  ['currency signs', 'Item\tPrice (EUR)\nFalafel wrap\t€ 6.50\nLamb gyro\t9 €'],
  [
    'a title and empty rows',
    'Our menu,\n,\n\nDish,Price\n,\nFalafel wrap,6.50\n\nLamb gyro,9',
  ],
  [
    'other columns in another order',
    'ID,PRICE,Notes,Dish name\n1,6.50,vegan,Falafel wrap\n2,9,,Lamb gyro',
  ],
  [
    'a repeated header and a total',
    'Dish,Price\nFalafel wrap,6.50\nDish,Price\nLamb gyro,9\nTotal,15.50',
  ],
  ['German headings', 'Gericht;Preis\nFalafel wrap;6,50\nLamb gyro;9'],
  [
    'a cost beside the price',
    'Dish,Cost,Price\nFalafel wrap,2.10,6.50\nLamb gyro,3.40,9',
  ],
])('a file with %s gives the same lines', (_variant, text) => {
  expect(readLines(text)).toEqual(['Falafel wrap 6.50', 'Lamb gyro 9.00']);
});

test.each([
  ['a column each', 'Dish,Small,Large\nSoup,4,6'],
  ['a row each', 'Dish,Size,Price\nSoup,Small,4\nSoup,Large,6'],
])('sizes with %s give a line each', (_layout, text) => {
  expect(readLines(text)).toEqual(['Soup (Small) 4.00', 'Soup (Large) 6.00']);
});

test('an empty restaurant cell repeats the one above', () => {
  const { items } = readCsv(
    'Restaurant,Dish,Price\nLuz,Tacos,5\n,Torta,7\nAmma,Dosa,6',
    US,
  );

  expect(items.map(item => item.restaurantName)).toEqual([
    'Luz',
    'Luz',
    'Amma',
  ]);
});

test('a dish with no price is left out with a warning', () => {
  expect(
    readCsv('Dish,Price\nTacos,5\nOysters,market price', US).warnings,
  ).toEqual(['Row 3 was left out: “Oysters” has no price.']);
});

test.each([
  [
    'Dish;Price\nSoup;8.500',
    /^Row 2: the price “8.500” could have decimals or thousands/,
  ],
  ['Dish,Price\nSoup,8,50', /^Row 2 has more values than the header/],
  ['Dish,Price\nSoup,$8', /^Row 2: the price “\$8” is not in EUR/],
  [
    'Dish,Old price,New price\nSoup,7,8',
    /“Old price” and “New price” could each hold the price/,
  ],
  ['Soup,8\nSalad,9', /^No header row was found/],
  ['Dish,Price\n"Soup,8', /quotation mark is opened and never closed/],
])('%j is rejected with the cause', (text, message) => {
  expect(() => readLines(text)).toThrow(message);
});

describe('an Excel workbook', async () => {
  const content = await readFile(
    new URL('../../../test/fixtures/menu.xlsx', import.meta.url),
  );

  test('gives its numbers rounded as the sheet shows them', async () => {
    expect(listDishPrices((await readExcel(content, US)).items)).toEqual([
      'Falafel wrap 6.50',
      'Kafta wrap 8.50',
      'Baklava 2.00',
    ]);
  });

  test('gives a merged section to each of its rows', async () => {
    expect(
      (await readExcel(content, US)).items.map(item => item.section),
    ).toEqual(['Wraps', 'Wraps', 'Sides']);
  });

  test('names a sheet that was left out', async () => {
    expect((await readExcel(content, US)).warnings).toEqual([
      expect.stringContaining('“Notes”'),
    ]);
  });
});
