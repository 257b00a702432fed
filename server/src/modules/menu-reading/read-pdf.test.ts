import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  InvalidPdfError,
  renderPdfPages,
} from '../../integrations/pdf/index.js';
import { createPdf, type PdfText } from '../../test/menu-pdf.js';
import { readPdfText } from './read-pdf.js';

const USD = {
  countryCode: 'US',
  currency: 'USD',
  currencyDigits: 2,
  maxPrice: '10000',
};

const NOTE = {
  text: 'Please tell your server about any allergy that you have',
  x: 50,
  y: 800,
};

function drawDish(
  name: string,
  description: string,
  price: string,
  x: number,
  y: number,
): PdfText[] {
  return [
    { text: name, x, y, isBold: true },
    { text: description, x, y: y + 14 },
    { text: price, x: x + 190, y: y + 14 },
  ];
}

async function readPairs(texts: PdfText[]) {
  const { items } = await readPdfText(createPdf([[...texts, NOTE]]), USD);
  return items.map(item => [item.name, item.prices[0]?.amount]);
}

describe('readPdfText', () => {
  it('distinguishes names from descriptions by the weight of their font, in two columns', async () => {
    const pairs = await readPairs([
      ...drawDish('Reuben', 'Corned beef on rye', '12.00', 50, 100),
      ...drawDish('Patty melt', 'Grilled onions and cheddar', '11.00', 50, 140),
      ...drawDish('Cobb salad', 'Egg and blue cheese', '13.00', 320, 100),
    ]);

    expect(pairs).toEqual([
      ['Reuben', '12.00'],
      ['Patty melt', '11.00'],
      ['Cobb salad', '13.00'],
    ]);
  });

  it('splits a name from its price at a dot leader', async () => {
    const text = 'Käsespätzle....................9,50';

    expect(await readPairs([{ text, x: 50, y: 100 }])).toEqual([
      ['Käsespätzle', '9.50'],
    ]);
  });

  it('reads text once that is printed twice for a shadow', async () => {
    const text = 'Reuben $12.00';

    expect(
      await readPairs([
        { text, x: 50, y: 100 },
        { text, x: 50.5, y: 100.5 },
      ]),
    ).toEqual([['Reuben', '12.00']]);
  });

  it('leaves raised allergen codes out of a name', async () => {
    const pairs = await readPairs([
      { text: 'Schnitzel', x: 50, y: 100 },
      { text: '1,3,7', x: 96, y: 96, size: 6 },
      { text: '14,50', x: 250, y: 100 },
    ]);

    expect(pairs).toEqual([['Schnitzel', '14.50']]);
  });

  it('lists the pages that have no text layer', async () => {
    const { scannedPageNumbers } = await readPdfText(
      createPdf([[NOTE], []]),
      USD,
    );

    expect(scannedPageNumbers).toEqual([2]);
  });

  it('rejects a file that is not a PDF', async () => {
    await expect(readPdfText(Buffer.from('<html>'), USD)).rejects.toThrow(
      InvalidPdfError,
    );
  });
});

describe('renderPdfPages', () => {
  it('renders no more pages than maxPageCount', async () => {
    expect(await renderPdfPages(createPdf([[], [], []]), 2, 100)).toHaveLength(
      2,
    );
  });

  it('renders a JPEG whose long side is longSidePixels', async () => {
    const [image] = await renderPdfPages(createPdf([[NOTE]]), 1, 842);

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 595,
      height: 842,
    });
  });
});
