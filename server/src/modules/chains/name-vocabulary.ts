// Every word is in the form that `listNameWords` returns.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Spellings of one word. The first of each line is canonical. */
export const CANONICAL_SPELLINGS: ReadonlyMap<string, string> = new Map(
  [
    'and n',
    'bbq barbecue barbeque barbq',
    'brothers bros',
    'company co',
    'donut doughnut',
    'donuts doughnuts',
    'grill grille',
    'restaurant resturant restaurants restaurante resto',
    'saint st',
    'shop shoppe',
  ]
    .map(splitWords)
    .flatMap(([canonical = '', ...spellings]) =>
      spellings.map(spelling => [spelling, canonical] as const),
    ),
);

/** Kinds of venue, articles and titles, which any branch may add or omit. */
export const NEUTRAL_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a al am an and at by da de del della der des di die do du e el en et i il im in la las le les lo los o of on the y
    zum zur mr mrs chez casa don dona
    artisan authentic branch classic company craft cuisine dine dining express family famous fast fine food foods fresh
    gourmet handcrafted homemade hot original pure takeaway takeout to go counter truck
    alehouse bar beer bistro bistrot brasserie brewery brewing brewpub buffet cafe cafeteria caffe canteen cantina cerveceria
    cervejaria cocina cucina dhaba diner eatery gasthaus gasthof grill hotel house imbiss inn izakaya joint kedai kitchen
    kiosk lanchonete lounge market osteria pub quan restauracja restaurace restaurant restoran ristorante roadhouse saloon
    shack shop snack sports taberna taphouse taproom tasca tavern taverna trattoria warung ресторан кафе бар`),
);

/** What a venue serves. The first word of each line names the food. Branches of one chain serve the same. */
export const FOODS_BY_WORD: ReadonlyMap<string, string> = new Map(
  [
    'american',
    'french',
    'german',
    'asian chinese japanese korean thai vietnamese sushi ramen pho noodle noodles wok teriyaki hibachi dumpling dumplings poke',
    'bakery bakers bakehouse backerei boulangerie patisserie padaria panaderia pastelaria pasticceria donut donuts cookie cookies cake cakes',
    'bbq smokehouse',
    'breakfast brunch pancake pancakes waffle waffles crepes creperie',
    'burger burgers hamburgers fries',
    'chicken wings fried rotisserie pollo',
    'coffee coffeehouse espresso roasters roastery kaffee kopi tea teahouse boba chai',
    'dessert desserts gelato gelateria creamery custard yogurt',
    'indian biryani tandoori curry dosa',
    'juice smoothie smoothies',
    'mediterranean greek lebanese turkish kebab kebap doner gyro gyros shawarma falafel',
    'mexican mexicana taqueria taco tacos burrito burritos',
    'pizza pizzas pizzeria italian italiano pasta',
    'salad salads veg vegan vegetarian',
    'sandwich sandwiches subs deli delicatessen bagel bagels',
    'seafood fish oyster mariscos',
    'steak steaks steakhouse churrascaria parrilla',
    'tapas wine',
  ]
    .map(splitWords)
    .flatMap(words => words.map(word => [word, words[0] ?? word] as const)),
);

/** Words and given names that unrelated restaurants often share. Each also stands for its possessive. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    new old big little great good best happy lucky royal grand golden gold silver red blue green black white yellow
    north south east west central city town village urban country alley corner metro street main park garden gardens lake river bay
    beach ocean sea harbor harbour hill valley island station square plaza court home local downtown uptown midtown
    king queen prince palace castle empire imperial crown star sun moon sunrise sunset sky first one two three my our
    dragon panda tiger lion phoenix lotus bamboo jade pearl rose olive lemon orange cherry mango apple basil ginger
    saffron spice chili pepper salt sugar honey sweet taste yummy fire smoke stone oak wild wall gate bowl pot plate
    table spoon fork bean cup brew daily morning lunch fusion paradise oasis aroma bella bello buon nuevo nueva san santa
    saint sol mar mi tio toro rancho ranchito fiesta amigos hacienda mama papa nonna uncle chef brothers
    china india italy mexico asia tokyo osaka kyoto sakura fuji seoul saigon hanoi bangkok siam beijing peking shanghai
    hong kong hunan szechuan sichuan bombay delhi madras punjab taj mahal himalaya istanbul athens roma napoli milano
    venezia paris york chicago texas california
    sai shree shri sri om jai krishna ganesh balaji laxmi sagar darbar bhavan
    al alex angelo anna annie ben bill bob carlos charlie dan dave eddie frank gino george harry jack jake jay jim
    jimmy joe joey john johnny jose lee leo lou luigi marco maria mario mary max mike nick pat paul pepe pete ray rosa
    sal sam steve tom tommy tony vito`).flatMap(word => [word, `${word}s`]),
);
