import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export type TeamActionType =
  | `role_${'granted' | 'revoked'}`
  | `member_${'banned' | 'unbanned' | 'renamed' | 'deleted'}`
  | `photo_${'approved' | 'rejected'}`
  | `restaurant_${'approved' | 'edited' | 'removed' | 'merged'}`
  | `price_${'verified' | 'recorded' | 'deleted'}`
  | `meal_${'corrected' | 'deleted'}`
  | `list_${'created' | 'edited' | 'published' | 'unpublished'}`
  | `list_item_${'added' | 'edited' | 'moved' | 'deleted' | 'restored'}`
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
