import type { Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Restaurant } from '../../models/restaurant.js';
import { publishRestaurantStatusChange } from '../foodlists/list-changes.js';
import { refreshMenus } from '../prices/save-menus.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import type { ImportDecision } from './decisions.js';
import type { Outcome } from './outcomes.js';
import type { ImportStep } from './plan-import.js';
import { listRecordsById, saveLastImports } from './queries.js';
import type { RestaurantRecord } from './restaurant-record.js';

/** Writes `steps` in one transaction, which locks only their restaurants, and returns their outcomes. */
export function applySteps(steps: ImportStep[]): Promise<Outcome[]> {
  const ids = steps.flatMap(step => step.record?.state.id ?? []);
  return runInTransaction(transaction =>
    changeRestaurants(ids, transaction, async () => {
      const storedRecords = await listRecordsById(ids, transaction);
      const storedById = new Map(
        storedRecords.map(stored => [stored.state.id, stored]),
      );
      const decisions = steps.map((step): ImportDecision => {
        const stored = storedById.get(step.record?.state.id ?? '');
        return stored && step.decideAgain ? step.decideAgain(stored) : step;
      });
      const records = decisions.flatMap(decision => decision.record ?? []);
      await saveRecords(records, transaction);
      const dietChangeIds = records
        .filter(({ state, fields }) => {
          const before = storedById.get(state.id)?.fields ?? fields;
          return before.isWhollyVegetarian !== fields.isWhollyVegetarian;
        })
        .map(record => record.state.id);
      if (dietChangeIds.length > 0) {
        await refreshMenus(dietChangeIds, transaction);
      }
      for (const { state } of records) {
        const previousStatus = storedById.get(state.id)?.state.status;
        if (previousStatus && previousStatus !== state.status) {
          await publishRestaurantStatusChange(state.id, transaction);
        }
      }
      return decisions.map(decision => decision.outcome);
    }),
  );
}

async function saveRecords(
  records: RestaurantRecord[],
  transaction: Transaction,
): Promise<void> {
  await Restaurant.bulkCreate(
    records.map(({ state, fields }) => ({ ...state, ...fields })),
    {
      conflictAttributes: ['id'],
      updateOnDuplicate: [
        'externalPlaceId',
        'status',
        'removalReason',
        'isSuspectedChain',
        'chainKey',
        'chainEvidence',
        'reviewReason',
        'name',
        'searchText',
        'otherNames',
        'otherNamesSearchText',
        'lat',
        'lng',
        'category',
        'otherCategories',
        'cuisines',
        'diets',
        'isWhollyVegetarian',
        'address',
        'addressSearchText',
        'phone',
        'whatsapp',
        'website',
        'menuUrl',
        'hours',
      ],
      returning: false,
      transaction,
    },
  );
  await saveLastImports(records, transaction);
}
