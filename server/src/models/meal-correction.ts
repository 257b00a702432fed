import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';
import { Meal } from './meal.js';
import { User } from './user.js';

export const CORRECTION_TYPES = [
  'meal',
  'not_meal',
  'vegetarian',
  'not_vegetarian',
  'not_served',
  'wrong_name',
] as const;
export type CorrectionType = (typeof CORRECTION_TYPES)[number];

/** What a user or the team says about a dish, other than its price. */
export class MealCorrection extends Model<
  InferAttributes<MealCorrection>,
  InferCreationAttributes<MealCorrection>
> {
  declare id: CreationOptional<string>;
  declare receiptOrder: CreationOptional<string>;
  declare mealId: string;
  /** The report that it was made with, and is deleted with. */
  declare priceReportId: string | null;
  declare userId: string | null;
  declare isByTeam: boolean;
  declare type: CorrectionType;
  declare suggestedName: string | null;
  declare note: string | null;
  /** The dish's name and price when the correction arrived. */
  declare dishName: string;
  declare price: string;
  /** Derived: it would change the meal but does not apply, so it shows in the console. */
  declare isWaiting: CreationOptional<boolean>;
  declare observedAt: Date;

  declare meal?: NonAttribute<Meal>;
  declare user?: NonAttribute<User | null>;
}

MealCorrection.init(
  {
    id: defineIdColumn(),
    receiptOrder: DataTypes.BIGINT,
    mealId: DataTypes.UUID,
    priceReportId: DataTypes.UUID,
    userId: DataTypes.UUID,
    isByTeam: DataTypes.BOOLEAN,
    type: DataTypes.TEXT,
    suggestedName: DataTypes.TEXT,
    note: DataTypes.TEXT,
    dishName: DataTypes.TEXT,
    price: DataTypes.DECIMAL,
    isWaiting: { type: DataTypes.BOOLEAN, defaultValue: false },
    observedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'meal_corrections', timestamps: false },
);

MealCorrection.belongsTo(Meal, { as: 'meal', foreignKey: 'mealId' });
MealCorrection.belongsTo(User, { as: 'user', foreignKey: 'userId' });
