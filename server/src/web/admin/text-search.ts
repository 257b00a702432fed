import {
  Op,
  type Attributes,
  type FindOptions,
  type Model,
  type ModelStatic,
  type WhereOptions,
} from 'sequelize';
import { loadPage } from './paging.js';

const MAX_MATCH_COUNT = 240;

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

/**
 * `findPage` for a text search in name order. Sorting every match would take longer as the table grows, so it sorts the
 * first `MAX_MATCH_COUNT` that the planner finds, and always includes those that also pass `exactCondition`.
 */
export async function findSearchPage<Row extends Model & { id: string }>(
  model: ModelStatic<Row>,
  options: FindOptions<Attributes<Row>> & { where: WhereOptions },
  {
    nameAttribute,
    exactCondition,
  }: { nameAttribute: keyof Row & string; exactCondition: WhereOptions },
  pageNumber: number,
) {
  const findMatches = (where: WhereOptions) =>
    model.findAll({
      attributes: ['id', nameAttribute],
      where,
      limit: MAX_MATCH_COUNT,
      raw: true,
    });
  const matches = await findMatches(options.where);
  const isTruncated = matches.length === MAX_MATCH_COUNT;
  const exactMatches = isTruncated
    ? await findMatches({ [Op.and]: [options.where, exactCondition] })
    : [];
  // Sorted here, because PostgreSQL would walk the whole name index to reach matches that sort late.
  const getName = (row: Row) => String(row[nameAttribute]).toLowerCase();
  const sortedMatches = [...matches, ...exactMatches].sort(
    (first, second) =>
      getName(first).localeCompare(getName(second), 'en') ||
      first.id.localeCompare(second.id),
  );
  const ids = [...new Set(sortedMatches.map(({ id }) => id))];
  const page = await loadPage(async ({ limit, offset }) => {
    const where: WhereOptions = { id: ids.slice(offset, offset + limit) };
    const rows = await model.findAll({ include: options.include, where });
    return rows.sort(
      (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
    );
  }, pageNumber);
  return { ...page, isTruncated };
}
