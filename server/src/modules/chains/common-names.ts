import { getChainKey, listNameWords } from './chain-keys.js';

const COMMON_NAMES = `
  365, Abby's, Aida, Alex, Alice, Amato's, Amici, Amigos, Ange, Anker, Anytime, Arabica, Aroma,
  Augustin, Baguette, Bambu, Barista, Barn, Basilico, Bean, Bento, Bill's, Birds, Black, Bob's,
  Boheme, Bonanza, Borek, Bossa, Bravo, Brio, Browns, Buona, Byron, Caffeine, Caravan, Casey's,
  Cava, Chester's, China Wok, Chop Chop, Chopstix, Coco, Coco's, Coffee, Coffee Time, Columbus,
  Cong, Cora, Cosi, Cosmo, Costa, Crust, Cultures, D'Angelo, D'Oro, Daisy's, Dig, Dome, Earls, Ego,
  Empire, Everest, Fabrique, Figaro, Fishbowl, Franz, Fratelli, Freddy's, Fuji, Gaucho, Gerry's,
  Gino's, Giraffe, Grind, Gringo, Gusto, Habit, Harold's, Harvey's, Haus, Hell, Ike's, Islands, It,
  Ivy, Jack's, Joey, Julia's, Julie's, Kauai, Keg, Klara, Kuzina, Lap, Lee's, Leon, Luca, Luciano,
  Lucille's, Marco's, Max, Max's, Maxim, Maxim's, Memphis, Mesa, Messina, Mike's, Mo's, Moe's,
  Momo, Moses, Nachos, Nathan's, Neat, Notes, O'Brien's, Pal's, Pans, Paul, Pausa, Pedro's, Pekara,
  Pepe's, Pho, Pinchos, Pomodoro, Ponderosa, Pops, Pressed, Presto, Prime, Pronto, Pumpkin, Pure,
  Quick, Ribs, Rita's, Rolls, Rosa's, Shake's, Skippers, Skyline, Smiley's, Smitty's, Spartan,
  Speedway, Sphinx, Stand, Sumo, Taro, Thyme, Tonkotsu, Tortilla, Toscana, Twisters, Udon, Vincent,
  Wasabi, Waves, Wolf, Works, Yolk, Cheddar's, Drake's, Roosters, Social, Snooze`;

/**
 * Brands named with ordinary words or personal names. Independent restaurants often start
 * their names with these, so "Costa" is suspected but "Costa Brava" is not.
 */
export const COMMON_NAME_KEYS: ReadonlySet<string> = new Set(
  COMMON_NAMES.split(',').map(name => getChainKey(listNameWords(name))),
);
