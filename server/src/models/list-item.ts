import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class ListItem extends Model<
  InferAttributes<ListItem>,
  InferCreationAttributes<ListItem>
> {
  declare listId: string;
  declare restaurantId: string;
  declare position: number;
  declare threadPrice: string | null;
}

ListItem.init(
  {
    listId: { type: DataTypes.UUID, primaryKey: true },
    restaurantId: { type: DataTypes.UUID, primaryKey: true },
    position: DataTypes.INTEGER,
    threadPrice: DataTypes.DECIMAL,
  },
  { sequelize, tableName: 'list_items', timestamps: false },
);
