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

export const PRICE_SOURCES = [
  'user',
  'menu_scan',
  'website',
  'owner',
  'team',
] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export type Reward = 'new_price' | 'confirmation' | 'verified';

export class PriceReport extends Model<
  InferAttributes<PriceReport>,
  InferCreationAttributes<PriceReport>
> {
  declare id: CreationOptional<string>;
  declare receiptOrder: CreationOptional<string>;
  declare mealId: string;
  declare userId: string | null;
  declare price: string;
  declare source: PriceSource;
  declare section: string | null;
  /** The page that the price was read from. */
  declare sourceUrl: string | null;
  declare matchedReportIds: CreationOptional<string[]>;
  /** On arrival, a user with whom the author had a block had already reported this price. */
  declare repeatsBlockedUser: CreationOptional<boolean>;
  declare isOverHeatLimit: CreationOptional<boolean>;
  declare isConfirmation: CreationOptional<boolean>;
  declare rewards: CreationOptional<Reward[]>;
  declare heat: CreationOptional<number>;
  declare observedAt: Date;
  declare createdAt: CreationOptional<Date>;

  declare meal?: NonAttribute<Meal>;
  declare user?: NonAttribute<User | null>;
}

PriceReport.init(
  {
    id: defineIdColumn(),
    receiptOrder: DataTypes.BIGINT,
    mealId: DataTypes.UUID,
    userId: DataTypes.UUID,
    price: DataTypes.DECIMAL,
    source: DataTypes.TEXT,
    section: DataTypes.TEXT,
    sourceUrl: DataTypes.TEXT,
    matchedReportIds: DataTypes.ARRAY(DataTypes.UUID),
    repeatsBlockedUser: DataTypes.BOOLEAN,
    isOverHeatLimit: DataTypes.BOOLEAN,
    isConfirmation: DataTypes.BOOLEAN,
    rewards: DataTypes.ARRAY(DataTypes.TEXT),
    heat: DataTypes.SMALLINT,
    observedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'price_reports' },
);

PriceReport.belongsTo(Meal, { as: 'meal', foreignKey: 'mealId' });
PriceReport.belongsTo(User, { as: 'user', foreignKey: 'userId' });
