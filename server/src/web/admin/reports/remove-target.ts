import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../../http/api-error.js';
import type { MediaStorage } from '../../../integrations/media/index.js';
import { Meal } from '../../../models/meal.js';
import { Photo } from '../../../models/photo.js';
import type { ReportTargetType } from '../../../models/report.js';
import type { RemovalReason } from '../../../models/restaurant.js';
import { User } from '../../../models/user.js';
import { unpublishFoodlist } from '../../../modules/foodlists/edit-foodlists.js';
import { reviewPhoto } from '../../../modules/photos/review-photo.js';
import { deleteMeal } from '../../../modules/prices/edit-meals.js';
import { removeRestaurant } from '../../../modules/restaurants/review-restaurant.js';
import { generateUsername } from '../../../modules/team/generate-username.js';
import type { ActionEntry } from '../form-guards/define-form.js';
import { REMOVAL_TEXTS } from '../texts.js';

interface Removal {
  targetType: ReportTargetType;
  targetId: string;
  /** The photo that the page showed, which a user may have replaced on their profile since. */
  photoId?: string;
  reason: Exclude<RemovalReason, 'duplicate'>;
}

/** Removes a reported target. For a profile, it resets the username. */
export async function removeTarget(
  { targetType, targetId, photoId = targetId, reason }: Removal,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<ActionEntry> {
  const options = {
    transaction,
    rejectOnEmpty: createNotFoundError('report_target', targetId),
  };
  switch (targetType) {
    case 'photo':
    case 'profile_photo': {
      const { userId, restaurantId } = await Photo.findByPk(photoId, options);
      await reviewPhoto(photoId, 'rejected', mediaStorage, transaction);
      return { type: 'photo_rejected', userId, restaurantId };
    }
    case 'profile': {
      const user = await User.findByPk(targetId, options);
      await user.update({ username: generateUsername() }, { transaction });
      return { type: 'member_renamed', userId: targetId };
    }
    case 'list':
      await unpublishFoodlist(targetId, transaction);
      return { type: 'list_unpublished', listId: targetId };
    case 'restaurant':
      await removeRestaurant(targetId, reason, transaction);
      return {
        type: 'restaurant_removed',
        restaurantId: targetId,
        detail: REMOVAL_TEXTS[reason],
      };
    case 'meal': {
      const { restaurantId, dishName } = await Meal.findByPk(targetId, options);
      await deleteMeal(targetId, transaction);
      return { type: 'meal_deleted', restaurantId, detail: dishName };
    }
  }
}
