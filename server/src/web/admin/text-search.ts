import { Op } from 'sequelize';

/**
 * A column's condition for containing `text`, ignoring case, in a form that a trigram index serves. One or two Latin
 * letters have a trigram only at the start of a word, so they match only there.
 */
export function buildContainsCondition(text: string) {
  const pattern = text.replace(/[\\%_]/g, '\\$&');
  return /^[a-z\d]{1,2}$/i.test(text)
    ? {
        [Op.or]: [
          { [Op.iLike]: `${pattern}%` },
          { [Op.iLike]: `% ${pattern}%` },
        ],
      }
    : { [Op.iLike]: `%${pattern}%` };
}
