/** Latin letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes case, Latin accents, ligatures and punctuation, as the server does to identify a dish. */
export function normalizeName(name: string): string {
  return collapseWhitespace(
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’‘`]/g, '')
      .replace(/[æđıłøœß]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
      .replace(/[^\p{L}\p{N}\p{M}]/gu, ' '),
  );
}

/** True if `name` contains every word of `query`. An empty query matches all names. */
export function matchesQuery(name: string, query: string): boolean {
  const normalizedName = normalizeName(name);
  return normalizeName(query)
    .split(' ')
    .every(word => normalizedName.includes(word));
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

export function findMeal<Item extends { dishName: string }>(
  meals: readonly Item[],
  dishName: string,
): Item | undefined {
  return meals.find(meal => isSameName(meal.dishName, dishName));
}
