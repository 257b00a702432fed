// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ø: 'o',
  ł: 'l',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

/**
 * The form stored in `search_text` columns: lower-case words separated by single spaces, without accents, ligatures,
 * apostrophes or punctuation. Marks that distinguish words, as in Devanagari, Thai and kana, are kept.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['‘’ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[æœßđðøłþıħς]/g, letter => LETTER_EQUIVALENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}
