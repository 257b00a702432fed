// The team's edits of a Foodlist, each in a transaction of its own.
import type { Transaction } from 'sequelize';
import { runInTransaction } from '../database/connection.js';
import * as lists from '../modules/foodlists/edit-foodlists.js';
import * as items from '../modules/foodlists/edit-items.js';

function wrapInTransaction<Inputs extends unknown[], Result>(
  edit: (...inputs: [...Inputs, Transaction]) => Promise<Result>,
) {
  return (...inputs: Inputs) =>
    runInTransaction(transaction => edit(...inputs, transaction));
}

export const createFoodlist = wrapInTransaction(lists.createFoodlist);
export const updateFoodlist = wrapInTransaction(lists.updateFoodlist);
export const publishFoodlist = wrapInTransaction(lists.publishFoodlist);
export const unpublishFoodlist = wrapInTransaction(lists.unpublishFoodlist);
export const addListItem = wrapInTransaction(items.addListItem);
export const updateListItem = wrapInTransaction(items.updateListItem);
export const deleteListItem = wrapInTransaction(items.deleteListItem);
export const moveListItem = wrapInTransaction(items.moveListItem);
export const restoreListItem = wrapInTransaction(items.restoreListItem);
