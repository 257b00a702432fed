import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn, defineSearchableColumn } from './columns.js';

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
