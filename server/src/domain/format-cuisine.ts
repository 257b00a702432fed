/** `south_indian` reads "South Indian". Cuisines are an open set, so they have no translations. */
export function formatCuisine(cuisine: string): string {
  return cuisine
    .split('_')
    .map(word =>
      word === 'and' ? word : word.charAt(0).toUpperCase() + word.slice(1),
    )
    .join(' ');
}
