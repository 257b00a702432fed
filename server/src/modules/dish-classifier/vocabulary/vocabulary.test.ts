import { expect, test } from 'vitest';
import { normalizeSearchText } from '../../../domain/search-text.js';
import { VOCABULARIES } from './index.js';

test.each(VOCABULARIES)('vocabulary %# defines each term once', ({ terms }) => {
  const keys = Object.values(terms)
    .flatMap(spellings => spellings.split(','))
    .map(spelling => spelling.trim().replace(/[^*]+/, normalizeSearchText));
  expect(keys.filter((key, index) => keys.indexOf(key) < index)).toEqual([]);
});
