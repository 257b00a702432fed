import { normalizeSearchText } from '../../domain';

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** True if `name` contains every word of `query`. An empty query matches all names. */
export function matchesQuery(name: string, query: string): boolean {
  const normalizedName = normalizeSearchText(name);
  return normalizeSearchText(query)
    .split(' ')
    .every(word => normalizedName.includes(word));
}
