import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { Foodlist } from './foodlist.js';

export class ListItem extends Model<
  InferAttributes<ListItem>,
  InferCreationAttributes<ListItem>
> {
  declare listId: string;
  declare restaurantId: string;
  declare position: number;
  declare dishName: string | null;
  declare dishSearchText: string | null;
  declare threadPrice: string | null;
  declare upvoteCount: CreationOptional<number>;
  declare downvoteCount: CreationOptional<number>;
  declare removedAt: Date | null;
  declare restoredAt: Date | null;
}

ListItem.init(
  {
    listId: { type: DataTypes.UUID, primaryKey: true },
    restaurantId: { type: DataTypes.UUID, primaryKey: true },
    position: DataTypes.INTEGER,
    dishName: DataTypes.TEXT,
    dishSearchText: DataTypes.TEXT,
    threadPrice: DataTypes.DECIMAL,
    upvoteCount: DataTypes.INTEGER,
    downvoteCount: DataTypes.INTEGER,
    removedAt: DataTypes.DATE,
    restoredAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'list_items', timestamps: false },
);

Foodlist.hasMany(ListItem, { as: 'items', foreignKey: 'listId' });

ListItem.addScope('notRemoved', { where: { removedAt: null } });
