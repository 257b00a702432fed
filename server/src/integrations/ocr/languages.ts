import { createRequire } from 'node:module';
import path from 'node:path';

const DEFAULT_LANGUAGE = 'eng';

/** Each key needs its `@tesseract.js-data/<key>` package. All of these models also read English. */
const COUNTRY_CODES_BY_LANGUAGE = {
  ces: 'CZ',
  deu: 'AT CH DE LI',
  fra: 'BE BF BJ CD CG CI CM DZ FR GA GF GN GP HT LU MA MC MG ML MQ NC NE PF RE SN TG TN',
  ind: 'ID',
  ita: 'IT SM VA',
  nld: 'AW CW NL SR',
  pol: 'PL',
  por: 'AO BR CV GW MZ PT ST',
  slk: 'SK',
  spa: 'AD AR BO CL CO CR CU DO EC ES GQ GT HN MX NI PA PE PR PY SV UY VE',
  tur: 'TR',
  vie: 'VN',
};

/** Returns the Tesseract language code for an ISO 3166-1 alpha-2 `countryCode`. */
export function getLanguage(countryCode: string): string {
  const entry = Object.entries(COUNTRY_CODES_BY_LANGUAGE).find(
    ([, countryCodes]) => countryCodes.split(' ').includes(countryCode),
  );
  return entry?.[0] ?? DEFAULT_LANGUAGE;
}

/** Returns the installed directory of the LSTM model. Without it, tesseract.js downloads one. */
export function getLanguageDirectory(language: string): string {
  const packageEntry = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}`,
  );
  return path.join(path.dirname(packageEntry), '4.0.0_best_int');
}
