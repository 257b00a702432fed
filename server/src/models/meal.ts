import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn, defineSearchableColumn } from './columns.js';
import { Restaurant } from './restaurant.js';
import { User } from './user.js';

export const MEAL_LABELS = [
  'verified',
  'spotted',
  'from_restaurant',
  'needs_check',
] as const;
export type MealLabel = (typeof MEAL_LABELS)[number];

export class Meal extends Model<
  InferAttributes<Meal>,
  InferCreationAttributes<Meal>
> {
  declare id: CreationOptional<string>;
  declare restaurantId: string;
  declare dishName: string;
  declare searchText: CreationOptional<string>;
  declare isSideOrDrink: boolean;
  declare isEditedByTeam: CreationOptional<boolean>;
  declare currentPrice: string;
  declare label: MealLabel;
  declare spottedBy: string | null;
  declare verifiedAt: Date | null;
  declare observedAt: Date;

  declare restaurant?: NonAttribute<Restaurant>;
  declare spotter?: NonAttribute<User | null>;
}

Meal.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    dishName: defineSearchableColumn('dishName'),
    searchText: DataTypes.TEXT,
    isSideOrDrink: DataTypes.BOOLEAN,
    isEditedByTeam: { type: DataTypes.BOOLEAN, defaultValue: false },
    currentPrice: DataTypes.DECIMAL,
    label: DataTypes.TEXT,
    spottedBy: DataTypes.UUID,
    verifiedAt: DataTypes.DATE,
    observedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'meals', timestamps: false },
);

Meal.belongsTo(Restaurant, { as: 'restaurant', foreignKey: 'restaurantId' });
Meal.belongsTo(User, { as: 'spotter', foreignKey: 'spottedBy' });
