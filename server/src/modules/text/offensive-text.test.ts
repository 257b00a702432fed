import { expect, test } from 'vitest';
import { isOffensiveText, isOffensiveUsername } from './offensive-text.js';

test.each([
  'Shiitake ramen',
  'Shitake risotto',
  'Prawn cocktail',
  'Spotted dick',
  'Cumin lamb',
  'Pork butt',
  'Assam laksa',
  'Sea bass',
  'Cock-a-leekie soup',
  'Cockles',
  'Mole negro',
  'Negroni',
  'Rapeseed aioli',
  'Faggots and peas',
  'Phúc Long tea',
  'Fukuoka ramen',
  'Jerk chicken',
  'Chicken breast',
  'Kumquat tart',
  'Fagioli',
  'Pissaladière',
  'Analu_eats',
  'cassie',
  'scunthorpe_sam',
  'dickens',
  'titus',
])('accepts %j', text => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each([
  'Shit sandwich',
  'sh1t soup',
  'fuuuck burger',
  'fuckyou123',
  'big_dick_69',
  'BigDickEnergy',
  'asshole',
  'Cunt pie',
  'you_bitch',
  'n1gger',
  'Dick soup',
])('rejects %j', text => {
  expect(isOffensiveText(text)).toBe(true);
});

test.each([
  'Pho Bich Nga',
  'Bún bò Cô Bích',
  'Dickes Schnitzel',
  'Dicke Bohnen',
  'Fuk Yuen noodles',
  'Dik gesneden friet',
  'Pad prick khing',
])('accepts %j, which is in another language', text => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each([
  '455. Chicken fried rice',
  'A55 Beef chow mein',
  '717 Special',
  '8008 Main Street',
])('accepts the number in %j', text => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each([
  'Dick’s Diner',
  'Dick & Jane’s',
  'The Cock Inn',
  'Van Dyke Café',
  'Tacos Don Kike',
])('accepts the proper name %j', text => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each([
  'f u c k burger',
  'S.H.I.T. on toast',
  'fück this',
  'a$$ burger',
  'f*ck pie',
  'b!tch fries',
  'fu\u200bck',
  'Dick Head Diner',
])('rejects the disguised %j', text => {
  expect(isOffensiveText(text)).toBe(true);
});

test.each([
  'Dick_Jones',
  'dick.jones',
  'nigeria_eats',
  'spicy_pakistani',
  'kikelomo',
  'who_reads',
  'bich_nga',
  'maya455',
  'essex_sam',
  'a_b_c',
])('accepts the username %j', username => {
  expect(isOffensiveUsername(username)).toBe(false);
});

test.each([
  'f_u_c_k',
  's.h.i.t',
  'fu_ck',
  'xniggerx',
  'an1gg3rb',
  'myfaggotpal',
  'xXkikeXx',
  'bigcuntguy',
  'big_dick_69',
  'dick_head',
  'dick',
])('rejects the username %j', username => {
  expect(isOffensiveUsername(username)).toBe(true);
});
