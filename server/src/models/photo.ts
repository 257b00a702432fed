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

export const PHOTO_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type PhotoStatus = (typeof PHOTO_STATUSES)[number];

export class Photo extends Model<
  InferAttributes<Photo>,
  InferCreationAttributes<Photo>
> {
  declare id: CreationOptional<string>;
  declare restaurantId: string | null;
  declare userId: string;
  declare mealId: string | null;
  declare category: PhotoCategory | 'profile';
  declare status: CreationOptional<PhotoStatus>;
  declare createdAt: CreationOptional<Date>;
}

Photo.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    userId: DataTypes.UUID,
    mealId: DataTypes.UUID,
    category: DataTypes.TEXT,
    status: { type: DataTypes.TEXT, defaultValue: 'pending' },
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'photos' },
);
