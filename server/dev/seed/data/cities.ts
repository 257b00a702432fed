import { CENTRAL_AUSTIN_RESTAURANTS } from './austin-central.js';
import { OUTER_AUSTIN_RESTAURANTS } from './austin-outer.js';
import { LISBON_RESTAURANTS } from './lisbon.js';
import { MUMBAI_RESTAURANTS } from './mumbai.js';
import type { DemoCity } from './types.js';

export const AUSTIN: DemoCity = {
  id: '4671654',
  phonePrefix: '+151255501',
  priceStep: 0.5,
  usernames:
    'maya theo ana jordan priya marcus lucia sam wei noor diego hattie kenji tomas imani cole rosa_eats eastside_taco_hunter'.split(
      ' ',
    ),
  restaurants: [...CENTRAL_AUSTIN_RESTAURANTS, ...OUTER_AUSTIN_RESTAURANTS],
};

const MUMBAI: DemoCity = {
  id: '1275339',
  priceStep: 10,
  usernames:
    'aarav meera farhan tanvi rohan zoya kabir ishita vadapav_diaries'.split(
      ' ',
    ),
  restaurants: MUMBAI_RESTAURANTS,
};

const LISBON: DemoCity = {
  id: '2267057',
  priceStep: 0.5,
  usernames:
    'ines tiago beatriz joao carolina nuno djamila rui prato_do_dia'.split(' '),
  restaurants: LISBON_RESTAURANTS,
};

/** Boise is left empty on purpose, to show the empty state. */
export const DEMO_CITIES = [AUSTIN, MUMBAI, LISBON];
