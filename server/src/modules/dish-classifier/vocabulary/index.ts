import { english } from './english.js';

export { english };

/** Where two vocabularies of equal precedence share a term, the earlier one defines it. */
export const VOCABULARIES = [english];
