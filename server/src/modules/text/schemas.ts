import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../../domain/limits.js';
import { normalizeSearchText } from '../../domain/search-text.js';

/** Collapses white space, and drops the invisible characters that pasting brings along. NUL stays, to be rejected. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(
      /(?!\0)[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu,
      '',
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** One line of text that names something. */
export function defineNameSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .min(1, { abort: true })
    .max(maxLength, { abort: true })
    .refine(
      name => normalizeSearchText(name) !== '',
      'must contain a letter or a digit',
    );
}

/** One line of free text. Blank text counts as none. */
export function defineOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength)
    .nullable()
    .transform(text => text || null)
    .optional();
}

export const noteSchema = defineOptionalTextSchema(MAX_NOTE_LENGTH).meta({
  description: 'For the team only.',
});
