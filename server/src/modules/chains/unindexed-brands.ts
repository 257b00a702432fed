/**
 * Chains with sites in several cities that name-suggestion-index lacks or spells otherwise, by the area in which they
 * operate. The list is model-written from general knowledge, and a match only holds a restaurant for review.
 */
export const UNINDEXED_BRANDS: Record<string, string> = {
  world: `
    % Arabica, Amorino, Benihana, Bubba Gump, Buddha-Bar, Carluccio's, Coyote Ugly, Din Tai Fung, Eataly, Fogo de Chão,
    Haidilao, Hakkasan, Hard Rock Cafe, Ichiran, Ippudo, Jamie Oliver, Jamie's Italian, Joe & The Juice, Ladurée,
    Le Pain Quotidien, Margaritaville, Marugame Udon, Nobu, Nusr-Et, Planet Hollywood, Rainforest Cafe, Santouka,
    Saravanaa Bhavan, Sushisamba, Texas de Brazil, Tim Ho Wan, Tony Roma's, Trader Vic's, Vapiano, Yauatcha, Zuma`,
  US: `
    54th Street Grill, Abuelo's, Agave & Rye, Anthony's Coal Fired Pizza, Aspen Creek Grill, Bad Daddy's Burger Bar,
    Bahama Breeze, Bar Louie, Barcelona Wine Bar, Barry Bagels, Bartaco, BCD Tofu House, Beef 'O' Brady's, Bibibop,
    Big Bad Breakfast, Biscuit Belly, Black Angus Steakhouse, Black Rock Coffee Bar, Blue Bottle Coffee,
    Bluestone Lane, Bob's Steak & Chop House, Boiling Crab, Boiling Point, Bonchon, Bravo Italian Kitchen,
    Brick House Tavern, Brio Italian Grille, Broken Yolk Cafe, Bubba's 33, Buca di Beppo, Burger 21, BurgerFi,
    Burger Lounge, Cafe Zupas, Cantina Laredo, Capital Grille, Chart House, Chicken Salad Chick, Chopt, Chronic Tacos,
    City Barbeque, Claim Jumper, Clean Eatz, Clean Juice, CM Chicken, Condado Tacos, Cooper's Hawk, CoreLife Eatery,
    Cotton Patch Cafe, Crab Du Jour, Crafty Crab, Cupbop, Curry Up Now, Dave's Hot Chicken, Daylight Donuts,
    Del Frisco's, Dick's Last Resort, Dog Haus, Double Dogs, Drake's, Duck Donuts, Eddie Merlot's, Eddie V's,
    Eggs Up Grill, El Torito, Everytable, Farmer Boys, Fatburger, Firebirds Wood Fired Grill, Firenza Pizza,
    Fleming's Prime Steakhouse, Flower Child, Ford's Garage, Foxtail Coffee, Fuzzy's Taco Shop, Gen Korean BBQ,
    Giordano's, Goodfellas Pizzeria, Gordon Biersch, Granite City Food & Brewery, Great American Grill,
    Great Greek Mediterranean Grill, Green District, Gregorys Coffee, Grimaldi's, Gus's World Famous Fried Chicken,
    Gyu-Kaku, Halal Guys, Happy Lamb Hot Pot, Haraz Coffee House, Hash House A Go Go, Hattie B's, Hawaiian Bros,
    Hillstone, Hopdoddy, Hook & Reel, Hot Head Burritos, Houlihan's, House of Blues, Houston's, Huey Magoo's,
    Hurricane Grill & Wings, HuHot, Hwy 55, Intelligentsia, Iron Hill Brewery, J. Alexander's, Jaggers,
    Jeff Ruby's, Jeni's, Jim 'N Nick's, Jinya Ramen, Joella's Hot Chicken, Juicy Crab, Just Love Coffee, Just Salad,
    Keke's Breakfast Cafe, Killer Burger, Kona Grill, KPOT, Kura Sushi, La Colombe, La Madeleine, Landry's Seafood,
    Lazy Dog, Legal Sea Foods, Lemonade, Little Greek, Little Sheep, Lou Malnati's, Luke's Lobster, Maggiano's,
    Maple Street Biscuit Company, Marble Slab, Martin's Bar-B-Que Joint, Mastro's, McCormick & Schmick's,
    Melting Pot, Mendocino Farms, Metro Diner, Mici Italian, Miller's Ale House, Mitchell's Fish Market, Mochinut,
    Modern Market, Moe's Original BBQ, Mooyah, Morton's, Nékter, Newk's, North Italia, Ocean Prime, Oceanaire,
    Old Chicago, Original Pancake House, Pappadeaux, Pappasito's, Parlor Doughnuts, PDQ, Perry's Steakhouse, Philz,
    Pieology, Pies & Pints, Pita Pit, Playa Bowls, Pokeworks, Primanti Bros, Protein Bar, Punch Bowl Social,
    Qamaria, Quaker Steak & Lube, RA Sushi, Rafferty's, Rapid Fired Pizza, Razzoo's, Rock Bottom, Rock N Roll Sushi,
    Rodizio Grill, Roosters, Rosa Mexicano, Roti Modern Mediterranean, Roy's, Rubio's, Rudy's Country Store,
    Ruth's Chris, Saladworks, Salata, Salt & Straw, Saltgrass, Seasons 52, Sharetea, Silver Diner, Simple Greek,
    Slim Chickens, Smith & Wollensky, Snarf's, Snooze, Sonny's BBQ, Spaghetti Warehouse, Sprinkles, STK Steakhouse,
    Stoney River, Storming Crab, Stumptown, Sugarfish, Sullivan's Steakhouse, Summer Moon Coffee, Sweetfin,
    Taco Mac, Tacodeli, Taziki's, Ted's Montana Grill, Tender Greens, Teriyaki Madness, The Palm, Tijuana Flats,
    Tilted Kilt, Tin Roof, Toasted Yolk, Tocaya, Tom's Watch Bar, Toppers Pizza, Torchy's Tacos, Travinia,
    True Food Kitchen, Truluck's, Tucanos, Tupelo Honey, Twin Peaks, Umami Burger, Uncle Julio's, Urban Plates,
    Van Leeuwen, Veggie Grill, Velvet Taco, Vitality Bowls, Voodoo Doughnut, Wahlburgers, Wahoo's Fish Taco,
    Walk-On's, Which Wich, Wild Wing Cafe, Wings Etc, World of Beer, Yard House, Your Pie, Yummy Bowl, Ziggi's Coffee,
    Zoup`,
  CA: `
    Baton Rouge, Browns Socialhouse, Burrito Boyz, Cactus Club Cafe, Canadian Brewhouse, Chop Steakhouse, Eggspectation,
    Fat Bastard Burrito, Fionn MacCool's, Jack Astor's, Kinton Ramen, La Carnita, Milestones, Moxies, Osmow's,
    Paramount Fine Foods, Pizzeria Libretto, Scaddabush, Shoeless Joe's, St. Louis Bar & Grill, Sunset Grill`,
  GB: `
    Banana Tree, Black Sheep Coffee, Boston Tea Party, Brasserie Blanc, Breakfast Club, Burger & Lobster, Busaba,
    Chaiiwala, Coco di Mama, Comptoir Libanais, Cosy Club, Dishoom, Farmer J, Flat Iron, Franco Manca, Gail's,
    Hawksmoor, Hickory's Smokehouse, Honest Burgers, Kokoro, MEATliquor, Megan's, Morley's, Mowgli, Ole & Steen,
    Patty & Bun, Piccolino, Pieminister, Pizza Pilgrims, Rosa's Thai, Rudy's Pizza, Sticks'n'Sushi, Thaikhun,
    The Real Greek, Tim Hortons, Turtle Bay, Wahaca, WatchHouse, Zia Lucia`,
  IN: `
    99 Pancakes, A2B, Absolute Barbecues, Adyar Ananda Bhavan, Al-Baik, Anjappar, Bademiya, Baskin Robbins,
    Beer Cafe, Behrouz Biryani, Belgian Waffle, Bhagat Tarachand, Bikanervala, Biryani Blues, Biryani By Kilo,
    Blue Tokai, Burger Singh, Burma Burma, Cafe Delhi Heights, Chai Point, Chai Sutta Bar, China Bistro, Chinese Wok,
    Chowman, Copper Chimney, Cream Centre, Cream Stone, Dindigul Thalappakatti, Faasos, Farzi Cafe, Flying Saucer,
    Goli Vada Pav, Haldiram's, Hitchki, Irish House, Jumboking, Kailash Parbat, Kamats, Karim's, Keventers,
    Kobe Sizzlers, La Pino'z, Little Italy, Mad Over Donuts, Mahesh Lunch Home, Mainland China, Mamagoto, Maroosh,
    Meghana Foods, Moti Mahal, Naturals Ice Cream, Oh! Calcutta, Oven Story, Paradise Biryani, Pind Balluchi,
    Pirates of Grill, Pop Tate's, Punjab Grill, Rajdhani Thali, Sagar Ratna, Sangeetha, Sankalp, Shiv Sagar, Sigree,
    Smoke House Deli, Smokin' Joe's, Social, SodaBottleOpenerWala, Theobroma, Third Wave Coffee, Urban Tadka,
    Wow! Momo, Yoko Sizzlers`,
  AU: `
    Betty's Burgers, Bavarian, Chargrill Charlie's, Criniti's, El Jannah, Fonda Mexican, Hog's Breath Cafe,
    Hurricane's Grill, Lord of the Fries, Mad Mex, Pappa Rich, Ribs & Burgers, Roll'd, Rashays, Soul Origin, Sushi Hub`,
  DE: `
    Alex, Burgermeister, Café del Sol, Cafe Extrablatt, Dean & David, Enchilada, Espresso House, Frittenwerk,
    Haus des Döners, Jim Block, L'Osteria, Mongo's, Peter Pane, Sausalitos, Wilma Wunder`,
  FR: `
    Bagelstein, Big Fernand, Bistro Régent, Bouillon Chartier, Chez Papa, Côté Sushi, Indiana Café, Les Burgers de Papa,
    Matsuri, Nabab Kebab, Pitaya, Planet Sushi, Pokawa, Waffle Factory`,
  ES: `
    Goiko, Grosso Napoletano, Honest Greens, La Mafia se sienta a la mesa, La Sureña, Lateral, Lizarran,
    Manolo Bakes, Miss Sushi, Museo del Jamón, New York Burger, Saona, Sibuya, Tierra Burrito, Tommy Mel's`,
  PT: `
    A Padaria Portuguesa, Capricciosa, Go Natural, H3, Honorato, Jeronymo, Manteigaria, Portugália, Vitaminas, Wok to Walk`,
  MX: `
    Casa de Toño, Cielito Querido, El Califa, El Fogoncito, Fisher's, La Cabaña, Los Bisquets Obregón, Maison Kayser,
    Potzollcalli, Sonora Grill, Sushi Itto, Sushi Roll, Taquearte, Taquería Orinoco`,
  BR: `
    Bacio di Latte, Bullguer, Cabana Burger, Camarada Camarão, Coco Bambu, Divino Fogão, Gendai, Jeronimo, Madero,
    Montana Grill, Paris 6, Patroni, Ragazzo, Rei do Mate, Vivenda do Camarão`,
};
