import { readFile } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTextRecognizer } from '../../integrations/ocr/index.js';
import {
  createMenuHtml,
  DELI_LINES,
  listDishPrices,
  US,
} from '../../test/menu-reading.js';
import { createMenuFile, MAX_MENU_FILE_BYTES } from './menu-file.js';
import { createMenuReader, type ReaderLimits } from './menu-reader.js';

const recognizer = createTextRecognizer();
const reader = createMenuReader(recognizer);
afterAll(() => Promise.all([reader.close(), recognizer.close()]));

async function readMenu(
  fileName: string,
  content: string | Buffer,
  menuReader = reader,
) {
  return menuReader.read(createMenuFile(fileName, Buffer.from(content)), US);
}

function createLimitedReader(limits: Partial<ReaderLimits>) {
  const limitedReader = createMenuReader(recognizer, limits);
  onTestFinished(() => limitedReader.close());
  return limitedReader;
}

test('a PDF gives its lines and an image of each page', async () => {
  const pdf = await readFile(
    new URL(
      '../../../dev/websites/sites/olivethyme.example.com/menu.pdf',
      import.meta.url,
    ),
  );

  const { items, images } = await readMenu('menu.pdf', pdf);

  expect([listDishPrices(items)[0], images.length]).toEqual([
    'Falafel Wrap 5.50',
    1,
  ]);
});

test('UTF-16 text, as Excel saves it, is read', async () => {
  const { items } = await readMenu(
    'menu.txt',
    Buffer.from('\ufeffDish\tPrice\r\nCrêpe\t6.50', 'utf16le'),
  );

  expect(listDishPrices(items)).toEqual(['Crêpe 6.50']);
});

test.each([
  ['menu.pdf', 'not a PDF', /not a PDF/],
  ['menu.xlsx', 'not a workbook', /not an Excel workbook/],
  ['menu.png', 'not an image', /image is damaged/],
  ['menu.docx', 'a document', /type of file cannot be read/],
  ['menu.csv', Buffer.from('Dish,Price\nCrêpe,6', 'latin1'), /not UTF-8/],
  [
    'huge.html',
    Buffer.alloc(MAX_MENU_FILE_BYTES + 1),
    /over the limit of 20 MB/,
  ],
  ['deep.html', `${'<span>'.repeat(50_000)}Soup`, /too much time or memory/],
])(
  'an invalid %s is rejected with the cause',
  async (fileName, content, message) => {
    await expect(readMenu(fileName, content)).rejects.toThrow(message);
  },
);

test('a file past the time limit is rejected', async () => {
  const html = createMenuHtml(...DELI_LINES).repeat(50_000);

  await expect(
    readMenu('menu.html', html, createLimitedReader({ timeoutMs: 1 })),
  ).rejects.toThrow(/too much time or memory/);
});

test('a file past the memory limit does not affect the next file', async () => {
  const limitedReader = createLimitedReader({ maxHeapMegabytes: 128 });
  await expect(
    readMenu('menu.html', '<p>a'.repeat(3_000_000), limitedReader),
  ).rejects.toThrow(/too much time or memory/);

  const { items } = await readMenu(
    'menu.html',
    createMenuHtml(...DELI_LINES),
    limitedReader,
  );

  expect(items).toHaveLength(3);
});
