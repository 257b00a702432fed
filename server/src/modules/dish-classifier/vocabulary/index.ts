import { czechSlovak } from './czech-slovak.js';
import { dutch } from './dutch.js';
import { australian, english } from './english.js';
import { french } from './french.js';
import { german } from './german.js';
import { indian } from './indian.js';
import { italian } from './italian.js';
import { malay } from './malay.js';
import { polish } from './polish.js';
import { portuguese } from './portuguese.js';
import { iberian, mexican, spanish } from './spanish.js';
import { turkish } from './turkish.js';
import { vietnamese } from './vietnamese.js';

export { english };

/** Where two vocabularies of equal precedence share a term, the earlier one defines it. */
export const VOCABULARIES = [
  english,
  australian,
  mexican,
  iberian,
  spanish,
  italian,
  indian,
  portuguese,
  german,
  french,
  dutch,
  malay,
  turkish,
  vietnamese,
  polish,
  czechSlovak,
];
