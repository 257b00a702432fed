import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';

export const PHOTO_CATEGORIES = ['front', 'inside', 'menu', 'food'] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export class Photo extends Model<
  InferAttributes<Photo>,
  InferCreationAttributes<Photo>
> {
  declare id: CreationOptional<string>;
  declare restaurantId: string | null;
  declare userId: string;
  declare mealId: string | null;
  declare category: PhotoCategory | 'profile';
  declare status: CreationOptional<'pending' | 'approved' | 'rejected'>;
  declare createdAt: CreationOptional<Date>;
}

Photo.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    userId: DataTypes.UUID,
    mealId: DataTypes.UUID,
    category: DataTypes.TEXT,
    status: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'photos' },
);
