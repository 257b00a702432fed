import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePrice } from '../../../domain/parse-price.js';
import { createTextLines } from '../../../test/menu-page.js';
import { dishNameSchema } from '../../prices/schemas.js';
import { buildMenuLines } from '../build-menu-lines.js';
import { readLayout } from './index.js';

const USD = {
  countryCode: 'US',
  currency: 'USD',
  currencyDigits: 2,
  maxPrice: '10000',
};
const INR = { ...USD, countryCode: 'IN', currency: 'INR' };
const XOF = { ...USD, countryCode: 'CI', currency: 'XOF', currencyDigits: 0 };
const IDR = {
  countryCode: 'ID',
  currency: 'IDR',
  currencyDigits: 0,
  maxPrice: '10000000',
};

function readLines(drawing: string, rules = USD) {
  const items = readLayout(createTextLines(drawing), rules).map(
    ({ item }) => item,
  );
  return buildMenuLines(items, rules);
}

function readPairs(drawing: string, rules = USD) {
  return readLines(drawing, rules).map(
    ({ dish, price }) => `${dish} = ${Number(price)}`,
  );
}

describe('layout', () => {
  it('reads columns one after the other', () => {
    const pairs = readPairs(`
      Tacos      4.50      Pozole     9.00
      Migas      7.25      Torta      8.00`);
    expect(pairs).toEqual([
      'Tacos = 4.5',
      'Migas = 7.25',
      'Pozole = 9',
      'Torta = 8',
    ]);
  });

  it('pairs a column of prices that is printed most of a row too low', () => {
    const lines = createTextLines(`
      Tacos      4.50
      Migas      7.25
      Pozole     9.00
      Torta      8.00
      Tamales    6.00`);
    for (const word of lines.flatMap(line => line.words)) {
      if (/\d/.test(word.text)) word.baseline += 22;
    }

    expect(readLayout(lines, USD).slice(0, 2)).toMatchObject([
      { item: { name: 'Tacos', prices: [{ amount: '4.50' }] } },
      { item: { name: 'Migas', prices: [{ amount: '7.25' }] } },
    ]);
  });

  it('reads a grid whose prices are above their pictures and names', () => {
    const pairs = readPairs(`
      12.90                11.90



      Crispy duck          Fried noodles

      13.90                10.90



      Salmon curry         Chicken satay`);
    expect(pairs).toEqual([
      'Crispy duck = 12.9',
      'Salmon curry = 13.9',
      'Fried noodles = 11.9',
      'Chicken satay = 10.9',
    ]);
  });

  it('reads two columns whose prices are to the left of their dishes', () => {
    const pairs = readPairs(`
      $4   Tacos          $7   Migas
      $5   Torta          $9   Pozole`);
    expect(pairs).toEqual([
      'Tacos = 4',
      'Torta = 5',
      'Migas = 7',
      'Pozole = 9',
    ]);
  });

  it('returns nothing for a page of unpriced dishes that mentions one price', () => {
    const dishes = Array.from({ length: 40 }, () => 'Fried chicken').join('\n');
    expect(readPairs(`${dishes}\nDipping sauces $.35`)).toEqual([]);
  });

  it('removes dot leaders', () => {
    expect(readPairs('Migas plate..........$7.25')).toEqual([
      'Migas plate = 7.25',
    ]);
  });

  it('reads several dishes on one line', () => {
    expect(readPairs('Chicken | 7 Shrimp | 10')).toEqual([
      'Chicken = 7',
      'Shrimp = 10',
    ]);
  });

  it('reads prices centered under their dishes', () => {
    const pairs = readPairs(`
            Pad Thai
      ~rice noodles, tamarind
               12

           Green Curry
        ~coconut and basil
               14`);
    expect(pairs).toEqual(['Pad Thai = 12', 'Green Curry = 14']);
  });

  it('reads prices to the left of their dishes', () => {
    const pairs = readPairs(`
      $4.50    Tacos
      $7.25    Migas
      $9.00    Pozole`);
    expect(pairs).toEqual(['Tacos = 4.5', 'Migas = 7.25', 'Pozole = 9']);
  });
});

describe('names', () => {
  it('ignores a description under the name', () => {
    const pairs = readPairs(`
      Pad Thai                   12.00
      ~with 2 prawns and peanuts`);
    expect(pairs).toEqual(['Pad Thai = 12']);
  });

  it('ignores a description beside the name', () => {
    expect(readPairs('Pad Thai ~rice noodles and tamarind     12.00')).toEqual([
      'Pad Thai = 12',
    ]);
  });

  it('finds the name when the price follows the description', () => {
    const pairs = readPairs(`
      Pad Thai
      ~rice noodles, tamarind, lime      12.00`);
    expect(pairs).toEqual(['Pad Thai = 12']);
  });

  it('joins a wrapped name', () => {
    const pairs = readPairs(`
      Roast pork belly with     16.00
      apple slaw
      Fish pie                  14.00`);
    expect(pairs).toEqual([
      'Roast pork belly with apple slaw = 16',
      'Fish pie = 14',
    ]);
  });

  it.each([
    '~Add bacon $2',
    '~with fries, add $1.50',
    '~Avocado +$2',
    '~Sweet fries $1.50 extra',
  ])('ignores the add-on note "%s"', note => {
    expect(readPairs(`Cheeseburger            $9.00\n${note}`)).toEqual([
      'Cheeseburger = 9',
    ]);
  });

  it('does not join a dish whose price is missing to the next', () => {
    const pairs = readPairs(`
      Chicken mole poblano      12.00
      Tacos
      Migas                      7.25`);
    expect(pairs).toEqual(['Chicken mole poblano = 12', 'Migas = 7.25']);
  });

  it('names an indented variant after its dish', () => {
    const pairs = readPairs(`
      Garlic bread        3.00
        With cheese       3.95`);
    expect(pairs).toEqual([
      'Garlic bread = 3',
      'Garlic bread With cheese = 3.95',
    ]);
  });

  it('keeps a volume out of the prices', () => {
    const pairs = readPairs(`
      Pils 0,33 l          3,50
      Water 0,50           2,00`);
    expect(pairs).toEqual(['Pils 0,33 l = 3.5', 'Water 0,50 = 2']);
  });

  it('keeps allergen codes out of the prices', () => {
    const pairs = readPairs(`
      Goulash          5,50 €     (1,3,7)
      Dumplings        6,50 €     (1,7)`);
    expect(pairs).toEqual(['Goulash = 5.5', 'Dumplings = 6.5']);
  });

  it('keeps allergen codes in small type out of names and prices', () => {
    const pairs = readPairs(`
      Rice     ^3, 9        3,20 €
      Couscous ^4           3,00 €
      Beans    ^4,7         7,50 €`);
    expect(pairs).toEqual(['Rice = 3.2', 'Couscous = 3', 'Beans = 7.5']);
  });

  it('keeps the descriptions of dishes that share a name', () => {
    const pairs = readPairs(`
      Kebab plate ~with rice and salad       6,50
      Kebab plate ~with chips and salad      7,00`);
    expect(pairs).toEqual([
      'Kebab plate with rice and salad = 6.5',
      'Kebab plate with chips and salad = 7',
    ]);
  });

  it('corrects an unclear word that the page has clearly elsewhere', () => {
    const lines = createTextLines(`
      Chicken korma     9.00
      Chlcken tikka     8.00`);
    lines[2]!.words[0]!.confidence = 60;

    expect(readLayout(lines, USD)[1]?.item.name).toBe('Chicken tikka');
  });

  it('removes item numbers', () => {
    const pairs = readPairs(`
      12. Beef pho     11.00
      A3 Spring rolls   5.00`);
    expect(pairs).toEqual(['Beef pho = 11', 'Spring rolls = 5']);
  });

  it('keeps numbers that belong to a name', () => {
    const pairs = readPairs(`
      Chicken 65       180
      2 Idli            60
      Masala dosa       90
      Veg biryani      160`);
    expect(pairs.slice(0, 2)).toEqual(['Chicken 65 = 180', '2 Idli = 60']);
  });

  it('writes a name in capitals in sentence case', () => {
    expect(readPairs('CLASSIC BLT SANDWICH     8.00')).toEqual([
      'Classic BLT sandwich = 8',
    ]);
  });

  it.each([
    'Call 555 014 2290',
    'Open daily until 10.00',
    'Mon - Fri 11.30 - 14.30',
    'Happy hour 5 pm',
    '#Starters',
  ])('takes "%s" for no dish', text => {
    expect(readPairs(`${text}\nTacos      4.50`)).toEqual(['Tacos = 4.5']);
  });
});

describe('sizes', () => {
  it('names one line per size column after its heading', () => {
    const pairs = readPairs(`
                     Small    Large
      Margherita      8.00    12.00`);
    expect(pairs).toEqual([
      'Margherita (Small) = 8',
      'Margherita (Large) = 12',
    ]);
  });

  it('gives no size to a lone price under a column heading', () => {
    const pairs = readPairs(`
                     Small    Large
      Margherita      8.00    12.00
      Calzone                 14.00`);
    expect(pairs).toContain('Calzone = 14');
  });

  it('names prices after the choices on the line above them', () => {
    const pairs = readPairs(`
      Korma
      Paneer / Lamb
      9.99 / 12.99`);
    expect(pairs).toEqual(['Korma (Paneer) = 9.99', 'Korma (Lamb) = 12.99']);
  });

  it('numbers sizes that have no heading', () => {
    expect(readPairs('Dal makhani     120/200')).toEqual([
      'Dal makhani (Size 1) = 120',
      'Dal makhani (Size 2) = 200',
    ]);
  });

  it('reads sizes listed under the name', () => {
    const pairs = readPairs(`
      Clam chowder
      Cup $5 Bowl $8`);
    expect(pairs).toEqual([
      'Clam chowder (Cup) = 5',
      'Clam chowder (Bowl) = 8',
    ]);
  });
});

describe('prices', () => {
  it.each([
    ['8,50 €', 8.5, USD],
    ['R$ 7,00', 7, USD],
    ['120/-', 120, USD],
    ['Rs. 1,200', 1200, USD],
    ['$1O.5O', 10.5, USD],
    ['$.50', 0.5, USD],
    ['75¢', 0.75, USD],
    ['12 euros', 12, USD],
    ['6 500 FCFA', 6500, XOF],
    ['25k', 25_000, IDR],
    ['Rp 25.000', 25_000, IDR],
    ['25', 25_000, IDR],
  ])('reads %s as %d', (text, expected, rules) => {
    expect(readPairs(`House special      ${text}`, rules)).toEqual([
      `House special = ${expected}`,
    ]);
  });

  it('removes a currency sign that was read as a digit', () => {
    const pairs = readPairs(
      `
      Medu vada       ¿345
      Masala dosa     %120
      Paneer tikka   ¿2260`,
      INR,
    );
    expect(pairs).toEqual([
      'Medu vada = 45',
      'Masala dosa = 120',
      'Paneer tikka = 260',
    ]);
  });

  it('restores a lost decimal point', () => {
    const lines = readLines(`
      Risotto      1200
      Gnocchi     13,00
      Ravioli     11,00`);
    expect(lines[0]).toMatchObject({ price: '12.00' });
  });

  it('restores the decimal point of several prices that lost it', () => {
    const pairs = readPairs(`
      Classic      320
      Tripel       3,20
      Ambrio       320
      Lucifer      3,50
      Anker        320`);
    expect(pairs).toContain('Ambrio = 3.2');
  });

  it('restores the decimal points of a page in dollars that lost them all', () => {
    const pairs = readPairs(`
      Risotto      1200
      Gnocchi      1350`);
    expect(pairs).toEqual(['Risotto = 12', 'Gnocchi = 13.5']);
  });

  it('flags a price with an unclear digit', () => {
    const lines = readLines(`
      Tacos       4.¿50
      Migas       7.25`);
    expect(lines.map(line => line.isLowConfidence)).toEqual([true, false]);
  });

  it('flags every price when most are unclear', () => {
    const lines = readLines(`
      Migas       7.¿25
      Pozole      9.¿00
      Torta       8.00`);
    expect(lines.map(line => line.isLowConfidence)).toEqual([true, true, true]);
  });

  it('flags sizes whose prices are far apart, although cheap extras resemble it', () => {
    const lines = readLines(`
                     Small    Large
      Margherita      60       70
      Calabresa       62       72
      Berinjela       64        4
      Olives           5
      Basil            4`);
    expect(lines.filter(line => line.isLowConfidence)).toMatchObject([
      { dish: 'Berinjela (Small)' },
      { dish: 'Berinjela (Large)' },
    ]);
  });

  it('flags only the price that is far from the rest of the page', () => {
    const lines = readLines(`
      Migas       7.25
      Pozole      9.00
      Relleno    81.50
      Torta       8.00`);
    expect(lines.filter(line => line.isOutlier)).toMatchObject([
      { dish: 'Relleno' },
    ]);
  });
});

describe('sections', () => {
  it('takes each section from the heading above its own column', () => {
    const lines = readLines(`
      #Antojitos            #Caldos
      Tacos      4.50       Pozole     9.00
      #Postres              Menudo     8.00
      Flan       4.00       Birria     9.50`);
    expect(
      Object.fromEntries(lines.map(line => [line.dish, line.section])),
    ).toEqual({
      Tacos: 'Antojitos',
      Flan: 'Postres',
      Pozole: 'Caldos',
      Menudo: 'Caldos',
      Birria: 'Caldos',
    });
  });

  it('applies a centred heading to both columns below it', () => {
    const lines = readLines(`
                      #Lunch
      Tacos    4.50              Pozole   9.00`);
    expect(lines.map(line => line.section)).toEqual(['Lunch', 'Lunch']);
  });

  it('gives the price of a heading to each dish below it', () => {
    const pairs = readPairs(`
      #Sides $4
      Fries
      Coleslaw
      Baked beans`);
    expect(pairs).toEqual(['Fries = 4', 'Coleslaw = 4', 'Baked beans = 4']);
  });
});

it('returns only lines that the API accepts, whatever was read', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'Taco',
      'Large',
      'with',
      '$5',
      '12',
      '8,50',
      '99999',
      '|',
      '...',
      '   ',
      '\n',
      '#Drinks',
      '~lime,',
    ),
    fc.string({ unit: 'grapheme', maxLength: 100 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), words => {
      for (const { dish, price } of readLines(words.join(' '))) {
        expect(dishNameSchema.safeParse(dish).error).toBeUndefined();
        expect(parsePrice(price, USD)).toEqual({ price });
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
