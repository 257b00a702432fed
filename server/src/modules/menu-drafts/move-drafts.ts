import type { Transaction } from 'sequelize';
import { MenuDraft } from '../../models/menu-draft.js';

/**
 * Gives a duplicate restaurant's drafts to the surviving one, where they can still be published or withdrawn. They are
 * not readings of the survivor's website, so its next reading is not compared with them. Both restaurants are locked.
 */
export async function moveMenuDrafts(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  await MenuDraft.update(
    { restaurantId: survivorId, isCrawled: false },
    { where: { restaurantId: duplicateId }, transaction },
  );
}
