import { Op, type Order, type WhereOptions } from 'sequelize';
import { MenuDraft } from '../../../models/menu-draft.js';
import { Restaurant } from '../../../models/restaurant.js';
import { HOUR_MS } from '../../../time.js';

/** Drafts reviewed within this time count towards "menu 12 of 118". */
const REVIEW_SESSION_MS = 12 * HOUR_MS;
const MAX_COUNTED_DRAFTS = 125;

/** Returns the draft's position among its city's, and the path of the next one. After the last comes the first that was skipped. */
export async function locateInQueue({ id, createdAt, restaurant }: MenuDraft) {
  const listDrafts = (where: WhereOptions<MenuDraft>, order: Order) =>
    MenuDraft.findAll({
      attributes: ['id'],
      where,
      include: {
        model: Restaurant.scope('active'),
        as: 'restaurant',
        attributes: [],
        where: { cityId: restaurant?.cityId },
      },
      order,
      limit: MAX_COUNTED_DRAFTS,
      raw: true,
    });
  const listPending = (operator: symbol, bound: symbol) =>
    listDrafts(
      {
        status: 'pending',
        createdAt: { [bound]: createdAt },
        [Op.or]: [
          { createdAt: { [operator]: createdAt } },
          { id: { [operator]: id } },
        ],
      },
      ['createdAt', 'id'],
    );
  const listReviewed = (status: MenuDraft['status']) =>
    listDrafts(
      {
        status,
        reviewedAt: { [Op.gt]: new Date(Date.now() - REVIEW_SESSION_MS) },
      },
      ['reviewedAt'],
    );
  const lists = await Promise.all([
    listPending(Op.lt, Op.lte),
    listPending(Op.gt, Op.gte),
    listReviewed('published'),
    listReviewed('discarded'),
  ]);
  const [earlier, later, published, discarded] = lists;
  const position = published.length + discarded.length + earlier.length + 1;
  const next = later[0] ?? earlier[0];
  return {
    position,
    total: position + later.length,
    isTruncated: lists.some(list => list.length === MAX_COUNTED_DRAFTS),
    hasNext: next !== undefined,
    nextPath: next ? `/admin/menus/drafts/${next.id}` : '/admin/menus',
  };
}
