import {
  DataTypes,
  Model,
  Op,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';
import { Meal } from './meal.js';
import { Restaurant } from './restaurant.js';
import { User } from './user.js';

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
  declare reviewedAt: CreationOptional<Date | null>;
  declare createdAt: CreationOptional<Date>;

  declare user?: NonAttribute<User>;
  declare restaurant?: NonAttribute<Restaurant | null>;
  declare meal?: NonAttribute<Meal | null>;
}

Photo.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    userId: DataTypes.UUID,
    mealId: DataTypes.UUID,
    category: DataTypes.TEXT,
    status: { type: DataTypes.TEXT, defaultValue: 'pending' },
    reviewedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'photos' },
);

Photo.belongsTo(User, { as: 'user', foreignKey: 'userId' });
Photo.belongsTo(Restaurant, { as: 'restaurant', foreignKey: 'restaurantId' });
Photo.belongsTo(Meal, { as: 'meal', foreignKey: 'mealId' });

Photo.addScope('notWithdrawn', {
  include: [{ association: 'user', where: { bannedAt: null } }],
});
Photo.addScope('ofProfiles', { where: { category: 'profile' } });
Photo.addScope('ofRestaurants', {
  where: { category: { [Op.ne]: 'profile' } },
});
