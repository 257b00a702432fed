import { Op, type Transaction } from 'sequelize';
import { ListItem } from '../../models/list-item.js';
import { Vote } from '../../models/vote.js';
import { publishListChange } from './list-changes.js';
import { copyVotes, recountListVotes } from './vote-queries.js';

/**
 * Moves a duplicate restaurant's list items and votes to the surviving one. On a list that has both, the survivor's item
 * takes the quote or the dish that it lacks. Call it inside `changeRestaurants` for both.
 */
export async function moveListItemsAndVotes(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  const items = await ListItem.findAll({
    where: { restaurantId: duplicateId },
    order: ['listId'],
    transaction,
  });
  const survivorItems = await ListItem.findAll({
    where: { restaurantId: survivorId },
    transaction,
  });
  await ListItem.update(
    { restaurantId: survivorId },
    {
      where: {
        restaurantId: duplicateId,
        listId: { [Op.notIn]: survivorItems.map(item => item.listId) },
      },
      transaction,
    },
  );
  for (const survivorItem of survivorItems) {
    const item = items.find(({ listId }) => listId === survivorItem.listId);
    const { dishName, threadPrice } =
      item?.threadPrice && !survivorItem.threadPrice ? item : survivorItem;
    await survivorItem.update(
      {
        dishName,
        threadPrice,
        mealId: survivorItem.mealId ?? item?.mealId ?? null,
      },
      { transaction },
    );
  }
  await copyVotes(duplicateId, survivorId, transaction);
  await ListItem.destroy({ where: { restaurantId: duplicateId }, transaction });
  await Vote.destroy({ where: { restaurantId: duplicateId }, transaction });
  await recountListVotes([survivorId], transaction);
  for (const { listId } of items) {
    await publishListChange(
      listId,
      { haveRestaurantsChanged: false },
      transaction,
    );
  }
}
