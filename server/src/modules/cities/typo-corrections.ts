const MIN_LENGTH = 4;
const MAX_LENGTH = 30;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz '];

/**
 * Every text that differs from the normalised `text` by one missing, extra, wrong or swapped letter. Looking these few
 * hundred up needs no index besides the one for prefixes. A short text has none, since it is one typo from almost anything.
 */
export function listTypoCorrections(text: string): string[] {
  const letters = [...text];
  if (letters.length < MIN_LENGTH || letters.length > MAX_LENGTH) {
    return [];
  }
  const corrections = letters.flatMap((letter, index) => [
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 1).toSpliced(index + 1, 0, letter),
    ...ALPHABET.map(other => letters.with(index, other)),
    ...ALPHABET.map(other => letters.toSpliced(index, 0, other)),
  ]);
  return [
    ...new Set(
      corrections
        .filter(correction => correction.length >= MIN_LENGTH)
        .map(correction => correction.join('')),
    ),
  ];
}
