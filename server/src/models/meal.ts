import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import type { IllustrationKind } from '../domain/illustration-kinds.js';
import { defineIdColumn } from './columns.js';
import { Restaurant } from './restaurant.js';
import { User } from './user.js';

export const MEAL_LABELS = [
  'verified',
  'spotted',
  'from_restaurant',
  'needs_check',
] as const;
export type MealLabel = (typeof MEAL_LABELS)[number];

export const EXCLUSION_REASONS = [
  'not_served',
  'not_a_meal',
  'low_price',
  'stale',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

/** A dish of a restaurant. Every field after `menuPosition` is derived from its reports and corrections. */
export class Meal extends Model<
  InferAttributes<Meal>,
  InferCreationAttributes<Meal>
> {
  declare id: CreationOptional<string>;
  declare restaurantId: string;
  declare dishName: string;
  /** `normalizeDishName(dishName)`, unique within the restaurant. */
  declare searchText: string;
  /** Orders the dishes of one restaurant as its menu does. Null if no menu has listed the dish. */
  declare menuPosition: number | null;
  declare section: string | null;
  declare isSideOrDrink: boolean;
  declare isVegetarian: boolean;
  declare illustration: IllustrationKind | null;
  /** Null if and only if the meal ranks. */
  declare exclusionReason: ExclusionReason | null;
  /** True if it is no longer served, or every report of it is withdrawn. */
  declare isHidden: boolean;
  declare currentPrice: string;
  declare label: MealLabel;
  declare spottedBy: string | null;
  declare verifiedAt: Date | null;
  declare observedAt: Date;
  /** The day of `observedAt` in the restaurant's time zone. */
  declare observedOn: string;
  /** The authors of its standing reports. Null if one of those has no user, or there are many. */
  declare reporterIds: string[] | null;
  /** The first report since the price last changed. */
  declare firstReportId: string | null;
  /** The report of `spottedBy`, who is null once their account is deleted. */
  declare spotterReportId: string | null;
  /** From this time the price ranks however low it is. */
  declare trustedAt: Date | null;

  declare restaurant?: NonAttribute<Restaurant>;
  declare spotter?: NonAttribute<User | null>;
}

Meal.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    dishName: DataTypes.TEXT,
    searchText: DataTypes.TEXT,
    menuPosition: DataTypes.INTEGER,
    section: DataTypes.TEXT,
    isSideOrDrink: DataTypes.BOOLEAN,
    isVegetarian: DataTypes.BOOLEAN,
    illustration: DataTypes.TEXT,
    exclusionReason: DataTypes.TEXT,
    isHidden: DataTypes.BOOLEAN,
    currentPrice: DataTypes.DECIMAL,
    label: DataTypes.TEXT,
    spottedBy: DataTypes.UUID,
    verifiedAt: DataTypes.DATE,
    observedAt: DataTypes.DATE,
    observedOn: DataTypes.DATEONLY,
    reporterIds: DataTypes.ARRAY(DataTypes.UUID),
    firstReportId: DataTypes.UUID,
    spotterReportId: DataTypes.UUID,
    trustedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'meals', timestamps: false },
);

Meal.belongsTo(Restaurant, { as: 'restaurant', foreignKey: 'restaurantId' });
Meal.belongsTo(User, { as: 'spotter', foreignKey: 'spottedBy' });
