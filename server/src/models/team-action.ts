import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { Foodlist } from './foodlist.js';
import { Restaurant } from './restaurant.js';
import { User } from './user.js';

export type TeamActionType =
  | `role_${'granted' | 'revoked'}`
  | `member_${'banned' | 'unbanned' | 'renamed' | 'deleted'}`
  | `photo_${'added' | 'approved' | 'rejected'}`
  | `restaurant_${'added' | 'approved' | 'edited' | 'removed' | 'merged' | 'moved'}`
  | `price_${'verified' | 'recorded' | 'deleted'}`
  | `meal_${'corrected' | 'hidden' | 'deleted'}`
  | `correction_${'applied' | 'dismissed'}`
  | `list_${'created' | 'edited' | 'published' | 'unpublished' | 'deleted'}`
  | `list_item_${'added' | 'edited' | 'moved' | 'deleted' | 'restored'}`
  | `menu_${'published' | 'discarded' | 'withdrawn'}`
  | 'websites_queued'
  | 'reports_closed';

export class TeamAction extends Model<
  InferAttributes<TeamAction>,
  InferCreationAttributes<TeamAction>
> {
  declare id: CreationOptional<string>;
  /** Null for the command line, and once the actor's account is deleted. */
  declare actorId: string | null;
  declare type: TeamActionType;
  declare userId: string | null;
  declare restaurantId: string | null;
  declare listId: string | null;
  /** A dish, price or reason. Never a username, email address or phone number: this outlives an account. */
  declare detail: string | null;
  declare createdAt: CreationOptional<Date>;

  declare actor?: NonAttribute<User | null>;
  declare user?: NonAttribute<User | null>;
  declare restaurant?: NonAttribute<Restaurant | null>;
  declare list?: NonAttribute<Foodlist | null>;
}

TeamAction.init(
  {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    actorId: DataTypes.UUID,
    type: DataTypes.TEXT,
    userId: { type: DataTypes.UUID, field: 'member_id' },
    restaurantId: DataTypes.UUID,
    listId: DataTypes.UUID,
    detail: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'team_actions' },
);

TeamAction.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
TeamAction.belongsTo(User, { as: 'user', foreignKey: 'userId' });
TeamAction.belongsTo(Restaurant, {
  as: 'restaurant',
  foreignKey: 'restaurantId',
});
TeamAction.belongsTo(Foodlist, { as: 'list', foreignKey: 'listId' });
