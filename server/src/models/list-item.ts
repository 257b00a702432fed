import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { Foodlist } from './foodlist.js';
import { Restaurant } from './restaurant.js';

export class ListItem extends Model<
  InferAttributes<ListItem>,
  InferCreationAttributes<ListItem>
> {
  declare listId: string;
  declare restaurantId: string;
  declare position: number;
  /** The meal to show in place of the cheapest. */
  declare mealId: string | null;
  /** The dish that the thread priced. */
  declare dishName: string | null;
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
    mealId: DataTypes.UUID,
    threadPrice: DataTypes.DECIMAL,
    upvoteCount: DataTypes.INTEGER,
    downvoteCount: DataTypes.INTEGER,
    removedAt: DataTypes.DATE,
    restoredAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'list_items', timestamps: false },
);

Foodlist.hasMany(ListItem, { as: 'items', foreignKey: 'listId' });
ListItem.belongsTo(Restaurant, {
  as: 'restaurant',
  foreignKey: 'restaurantId',
});

ListItem.addScope('notRemoved', { where: { removedAt: null } });
