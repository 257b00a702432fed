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

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 30;
/** Latin, Greek, Cyrillic, Hebrew, Arabic, and the scripts of India in blocks of 128, as they stand after normalisation. */
const ALPHABET_RANGES = [
  [0x61, 0x7a],
  [0x3b1, 0x3c9],
  [0x430, 0x45f],
  [0x5d0, 0x5ea],
  [0x621, 0x64a],
  ...Array.from({ length: 10 }, (_, index) => [
    0x900 + index * 128,
    0x94d + index * 128,
  ]),
];
const ALPHABETS = ALPHABET_RANGES.map(([first = 0, last = 0]) =>
  Array.from({ length: last - first + 1 }, (_, index) =>
    String.fromCharCode(first + index),
  ),
);

/**
 * Every text that is one edit apart from the normalised `text`, in its own alphabet. Looking these few hundred up needs
 * no index besides the one for words. A short text has none, since it is one typo from almost anything.
 */
export function listTypoCorrections(text: string): string[] {
  const letters = [...text];
  const alphabet = ALPHABETS.find(candidate =>
    letters.some(letter => candidate.includes(letter)),
  );
  if (
    !alphabet ||
    letters.length < MIN_CORRECTABLE_LENGTH ||
    letters.length > MAX_CORRECTABLE_LENGTH
  ) {
    return [];
  }
  const corrections = new Set<string>();
  for (let index = 0; index <= letters.length; index += 1) {
    const head = letters.slice(0, index).join('');
    const [letter = '', nextLetter = '', ...rest] = letters.slice(index);
    const tail = nextLetter + rest.join('');
    if (letters.length > MIN_CORRECTABLE_LENGTH) {
      corrections.add(head + tail);
    }
    corrections.add(head + nextLetter + letter + rest.join(''));
    for (const other of [...alphabet, ' ']) {
      corrections.add(head + other + tail).add(head + other + letter + tail);
    }
  }
  corrections.delete(text);
  return [...corrections];
}
