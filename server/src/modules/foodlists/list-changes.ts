import type { Transaction } from 'sequelize';
import { enqueueJob } from '../../database/enqueue-job.js';
import { Foodlist } from '../../models/foodlist.js';
import { ListItem } from '../../models/list-item.js';
import { publishEvent } from '../realtime/events.js';

export const NOTIFY_LIST_FOLLOWERS_JOB = 'notify_list_followers';

/**
 * Records that a list changed and publishes an invalidation event. Followers are notified only if its restaurants changed.
 * Call it after writing the items: every transaction locks item rows before their list's row.
 */
export async function publishListChange(
  listId: string,
  { haveRestaurantsChanged }: { haveRestaurantsChanged: boolean },
  transaction: Transaction,
): Promise<void> {
  const changedAt = new Date();
  const [, [list]] = await Foodlist.update(
    { updatedAt: changedAt },
    { where: { id: listId }, returning: true, transaction },
  );
  if (!list?.publishedAt) {
    return;
  }
  await publishEvent(
    {},
    { type: 'list_changed', listId, cityId: list.cityId },
    transaction,
  );
  if (haveRestaurantsChanged) {
    await enqueueJob(
      NOTIFY_LIST_FOLLOWERS_JOB,
      { listId, changedAt },
      { transaction },
    );
  }
}

/** Call when a restaurant stops or resumes being active, which changes every list that has it. */
export async function publishRestaurantStatusChange(
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  const items = await ListItem.scope('notRemoved').findAll({
    where: { restaurantId },
    order: ['listId'],
    transaction,
  });
  for (const { listId } of items) {
    await publishListChange(
      listId,
      { haveRestaurantsChanged: true },
      transaction,
    );
  }
}
