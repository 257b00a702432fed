import { normalizeSearchText } from '../../domain/search-text.js';

/** Separates a branch from the name in "Costa - Airport", "Costa (Airport)" and "Costa #12". */
const BRANCH_SEPARATOR = /\s[-–—]\s|[(#@|,]/;

/** The same for every spelling of a name: "McDonald's", "Mc Donalds" and "MCDONALDS". */
export function getChainKey(name: string): string {
  return listWords(name).join('');
}

export function getKeyWithoutBranch(name: string): string {
  return getChainKey(name.split(BRANCH_SEPARATOR)[0] ?? name);
}

/** The keys of the name's first word, its first two words, and so on up to the whole name. */
export function listPrefixKeys(name: string): string[] {
  const words = listWords(name);
  return words.map((_, index) => words.slice(0, index + 1).join(''));
}

/** "&" and "’n’" read as "and", and "the" is dropped. */
function listWords(name: string): string[] {
  return normalizeSearchText(name.replaceAll('&', ' and '))
    .split(' ')
    .filter(word => word !== '' && word !== 'the')
    .map(word => (word === 'n' ? 'and' : word));
}
