/** True if one insertion, deletion, substitution or adjacent transposition turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second || Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const hasSameSuffix = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasSameSuffix(1, 1) ||
    hasSameSuffix(1, 0) ||
    hasSameSuffix(0, 1) ||
    (isTransposed && hasSameSuffix(2, 2))
  );
}
