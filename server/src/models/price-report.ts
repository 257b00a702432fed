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
  declare matchedReportIds: CreationOptional<string[]>;
  declare isOverHeatLimit: CreationOptional<boolean>;
  declare isConfirmation: CreationOptional<boolean>;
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
    matchedReportIds: DataTypes.ARRAY(DataTypes.UUID),
    isOverHeatLimit: DataTypes.BOOLEAN,
    isConfirmation: DataTypes.BOOLEAN,
    heat: DataTypes.SMALLINT,
    observedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'price_reports' },
);

PriceReport.belongsTo(Meal, { as: 'meal', foreignKey: 'mealId' });
PriceReport.belongsTo(User, { as: 'user', foreignKey: 'userId' });
