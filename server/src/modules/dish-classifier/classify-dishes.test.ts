import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { classifyDishes, type PricedDish } from './index.js';

function createDish(
  dishName: string,
  price: number,
  section?: string,
): PricedDish {
  return { dishName, price: price.toFixed(2), section };
}

const MAINS = [
  createDish('Cheeseburger', 12),
  createDish('Chicken burrito', 12),
  createDish('Lasagna', 14),
];

/** Classifies `dish` at a US restaurant that also serves `otherDishes`. */
function isMeal(
  dish: PricedDish,
  otherDishes: PricedDish[] = [],
  referencePrice: string | null = null,
) {
  return !classifyDishes([dish, ...otherDishes], {
    referencePrice,
    countryCode: 'US',
  })[0];
}

function listMealsTypedAlone(names: string[], countryCode: string) {
  return names.filter(
    name =>
      !classifyDishes([createDish(name, 9)], {
        referencePrice: null,
        countryCode,
      })[0],
  );
}

describe.each([
  [
    'US',
    'Goat roti; Carne asada fries; Burger and fries; Coffee-rubbed brisket; Orange chicken; Two al pastor tacos; Ham and cheese sandwich; Extra large pizza; Burger with extra cheese; Blueberry pancakes; Chicken pot pie; Bún thịt nướng; Rice and chicken; Red beans & rice; Crab cakes; Shrimp and grits',
    'Guacamole; Cookie; Ranch; IPA; Flat white; Kids meal; Onion rings; RICE PAPER; Chips & salsa; Apple pie; Side of bacon; Add chicken; Burger sauce; Ice cream sandwich; Strawberry & banana smoothie; Lasagna tray; Spaghetti (Kids); Mozzarella sticks; Waffle fries; Gulab jamun',
  ],
  [
    'GB',
    'Fish & chips; Steak and ale pie; Sausage, egg and chips; Jacket potato with beans; Lamb rogan josh; Full English; Beer battered cod',
    'Pickled Onion; Mushy peas; Curry sauce; Pilau rice; Prawn cocktail; Sticky toffee pudding; Pot of tea; Bowl of olives; Breakfast tea; Chips with gravy',
  ],
  [
    'IN',
    'Masala dosa; Misal pav; Rajma rice; Vada pav; Veg thali; Paneer butter masala; Egg fried rice; Idli sambar; Chole bhature; Dal khichdi; Chicken roll',
    'Butter naan; Masala papad; Masala chai; Jeera rice; Sweet lassi; Extra pav; Pani puri; Chicken biryani 1 kg',
  ],
  [
    'MY',
    'Nasi lemak; Mee goreng mamak; Roti canai; Ayam penyet; Char kuey teow; Chicken rice',
    'Teh tarik; Milo ais; Nasi putih; Telur mata; Air kosong; Cendol; Tambah ayam',
  ],
  [
    'ID',
    'Nasi goreng; Soto ayam; Mie ayam bakso; Gado-gado; Sate kambing',
    'Es teh manis; Kerupuk; Jus alpukat; Tempe goreng; Pisang goreng',
  ],
  [
    'MX',
    'Torta de milanesa; Tacos al pastor; Chilaquiles verdes; Pollo con mole; Caldo de res',
    'Agua de horchata; Orden de tortillas; Pastel de tres leches; Queso extra; Frijoles charros; Café de olla',
  ],
  [
    'ES',
    'Bocadillo de calamares; Menú del día; Merluza a la plancha; Paella de marisco; Arroz con pollo',
    'Caña; Patatas bravas; Arroz con leche; Tarta de queso; Croquetas de jamón; Pan con tomate; Menú infantil',
  ],
  [
    'PT',
    'Bacalhau à Brás; Bifana; Prato do dia; Pizza de chouriço; Arroz de pato',
    'Galão; Pastel de nata; Imperial; Rissol de camarão; Água com gás; Batata frita',
  ],
  [
    'BR',
    'X-Salada; Feijoada completa; Filé de frango com fritas; Marmitex',
    'Coxinha de frango; Suco de laranja; Pão de queijo; Pastel de chocolate; Farofa',
  ],
  [
    'IT',
    'Spaghetti alle vongole; Marinara; Tagliata di manzo; Panino con porchetta',
    'Caffè; Coperto; Acqua naturale; Patate al forno; Zuppa inglese; Calice di vino rosso',
  ],
  [
    'FR',
    'Steak frites; Croque-monsieur; Galette complète; Pavé de saumon; Plat du jour',
    'Café gourmand; Tarte aux pommes; Crêpe au sucre; Kir; Menu enfant; Supplément fromage; Œuf mayonnaise',
  ],
  [
    'DE',
    'Jägerschnitzel mit Pommes; Currywurst; Käsespätzle; Dönerteller; Hähnchenbrustfilet; Flammkuchen',
    'Apfelschorle; Pommes frites; Beilagensalat; Käsekuchen; Kinderschnitzel; Knoblauchsoße; Hefeweizen; Hausmarke 0,5 l',
  ],
  [
    'NL',
    'Broodje kroket; Uitsmijter ham kaas; Kipsaté met friet; Kapsalon',
    'Bitterballen; Appeltaart; Patatje oorlog; Verse muntthee; Frikandel; Pindasaus',
  ],
  [
    'PL',
    'Kotlet schabowy z ziemniakami; Pierogi ruskie; Pierś z kurczaka; Zestaw dnia',
    'Kompot; Frytki; Zestaw surówek; Szarlotka; Sos czosnkowy; Herbata z cytryną',
  ],
  [
    'CZ',
    'Svíčková na smetaně; Smažený sýr, hranolky; Kuřecí řízek',
    'Kofola 0,3 l; Houskový knedlík; Tatarská omáčka; Zmrzlinový pohár',
  ],
  [
    'SK',
    'Bryndzové halušky; Bravčový rezeň, zemiaky',
    'Ryža; Čapované pivo; Detské menu; Opekané zemiaky',
  ],
  [
    'TR',
    'Adana kebap; Tavuk dürüm; Kıymalı pide; Lahmacun; Mantı',
    'Ayran; Çay; Künefe; Pirinç pilavı; Tavuk göğsü; Patates kızartması',
  ],
  [
    'VN',
    'Phở bò tái; Cơm tấm sườn; Bánh mì thịt; Bun cha; Gà nướng mật ong',
    'Trà đá; Cà phê sữa đá; Cơm trắng; Chè ba màu; Bún thêm; Nước suối',
  ],
])('a dish typed alone in %s', (countryCode, mealNames, otherNames) => {
  test('is a meal if its name is that of a meal', () => {
    const names = mealNames.split('; ');
    expect(listMealsTypedAlone(names, countryCode)).toEqual(names);
  });

  test('is not a meal if its name is that of anything else', () => {
    expect(listMealsTypedAlone(otherNames.split('; '), countryCode)).toEqual(
      [],
    );
  });
});

describe('the section', () => {
  test.each([
    'Kids',
    'Little Diners',
    'Catering',
    'Desserts',
    'Sides & extras',
  ])('%j makes a burger a non-meal', section => {
    expect(isMeal(createDish('Burger', 8, section), MAINS)).toBe(false);
  });

  test.each(['Cheese', 'Margarita', 'Mushroom'])(
    '"Pizzas" makes %j a meal',
    name => {
      expect(isMeal(createDish(name, 13, 'Pizzas'), MAINS)).toBe(true);
    },
  );

  test('"Starters" makes a seafood dish a non-meal', () => {
    expect(isMeal(createDish('Garlic shrimp', 12, 'Starters'), MAINS)).toBe(
      false,
    );
  });

  test('"Rice" leaves the decision to the name', () => {
    const dishes = ['Vegetable fried rice', 'Steamed rice'].map(name =>
      createDish(name, 9, 'Rice'),
    );
    expect(dishes.map(dish => isMeal(dish, MAINS))).toEqual([true, false]);
  });

  test('leaves the decision to the name if its parts disagree', () => {
    const dishes = ['Patty melt', 'Vanilla malt'].map(name =>
      createDish(name, 8, 'Burgers & shakes'),
    );
    expect(dishes.map(dish => isMeal(dish, MAINS))).toEqual([true, false]);
  });

  test('is inferred from its other dishes if its heading is unknown', () => {
    const drinks = ['Mojito', 'Negroni', 'Gin and tonic'].map(name =>
      createDish(name, 13, 'After dark'),
    );
    expect(
      isMeal(createDish('Velvet Hammer', 13, 'After dark'), [
        ...MAINS,
        ...drinks,
      ]),
    ).toBe(false);
  });
});

describe('the price', () => {
  test.each([
    [13, true],
    [4, false],
  ])(
    'of %d beside meals from 12 decides an ambiguous name: %s',
    (price, expected) => {
      expect(isMeal(createDish('Grilled chicken', price), MAINS)).toBe(
        expected,
      );
    },
  );

  test.each([
    [9, true],
    [2, false],
  ])(
    'of %d beside a reference price of 9 decides an unknown name: %s',
    (price, expected) => {
      expect(isMeal(createDish('The Usual', price), [], '9.00')).toBe(expected);
    },
  );

  test('makes an unknown name a non-meal if it equals those of the drinks', () => {
    const drinks = ['Latte', 'Mocha', 'Chai'].map(name => createDish(name, 5));
    expect(isMeal(createDish('London Fog', 5), drinks)).toBe(false);
  });

  test('does not make a burrito a non-meal, however low', () => {
    expect(isMeal(createDish('Burrito', 0.01), MAINS, '9.00')).toBe(true);
  });

  test('of junk reports does not make a side a meal', () => {
    const junk = ['Burrito', 'Pizza', 'Hot dog'].map(name =>
      createDish(name, 0.01),
    );
    expect(
      isMeal(createDish('Mushrooms', 3), [...MAINS, ...junk], '9.00'),
    ).toBe(false);
  });

  test('beside the reference price alone does not make a lunch a non-meal', () => {
    expect(isMeal(createDish('Lunch plate', 3), [], '9.00')).toBe(true);
  });

  test.each(['Noodles', 'Curry', 'Torta della nonna'])(
    'makes a cheap %j a non-meal',
    name => {
      expect(isMeal(createDish(name, 3), MAINS)).toBe(false);
    },
  );

  test('does not make a wine a meal, however high', () => {
    expect(isMeal(createDish('Pinot noir', 60), MAINS)).toBe(false);
  });

  test('of one mistyped dish does not affect another', () => {
    expect(
      isMeal(createDish('The Usual', 12), [
        ...MAINS,
        createDish('Fish tacos', 1250),
      ]),
    ).toBe(true);
  });
});

test('an unknown name on a wine list is not a meal', () => {
  const wines = ['Merlot', 'Malbec', 'Rioja', 'Prosecco', 'Chianti'].map(name =>
    createDish(name, 8),
  );
  expect(isMeal(createDish('Old Vine Reserve', 60), wines)).toBe(false);
});

test('a dish with no evidence is a meal', () => {
  expect(isMeal(createDish('김치찌개', 9))).toBe(true);
});

test('the order of the dishes does not affect the result', () => {
  const textArbitrary = fc.oneof(
    fc.constantFrom(
      'Burger',
      'Soup',
      'Chicken',
      'Fries',
      'Cola',
      'Starters',
      'constructor',
    ),
    fc.string({ unit: 'grapheme' }),
  );
  const dishArbitrary = fc.record({
    dishName: textArbitrary,
    section: fc.option(textArbitrary),
    price: fc.integer({ min: 1, max: 40 }).map(String),
  });
  const context = { referencePrice: null, countryCode: 'US' };
  fc.assert(
    fc.property(fc.array(dishArbitrary, { maxLength: 30 }), dishes => {
      expect(classifyDishes(dishes.toReversed(), context).toReversed()).toEqual(
        classifyDishes(dishes, context),
      );
    }),
    { seed: 14 },
  );
});

describe('on a whole menu', () => {
  const WHOLE_MENU = [...MAINS, ...MAINS, ...MAINS];

  test('a dish named like a meal is none at a quarter of the price of the others', () => {
    expect(isMeal(createDish('Aloo paratha', 3), WHOLE_MENU)).toBe(false);
  });

  test('that dish is a meal when its section says so', () => {
    expect(isMeal(createDish('Bean burrito', 3, 'Burritos'), WHOLE_MENU)).toBe(
      true,
    );
  });

  test('a dish at an unbelievable price stays a meal', () => {
    expect(isMeal(createDish('Burrito', 0.01), WHOLE_MENU, '9.00')).toBe(true);
  });
});

test('a heading that names a time of day does not make a side a meal', () => {
  expect(isMeal(createDish('Chunky chips', 9, 'Lunch'), MAINS)).toBe(false);
});
