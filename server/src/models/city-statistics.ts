import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { City } from './city.js';
import type { ReadingStatus } from './website-reading.js';

/** Counts over a city's listed restaurants, as of `computedAt`. */
export class CityStatistics extends Model<
  InferAttributes<CityStatistics>,
  InferCreationAttributes<CityStatistics>
> {
  declare cityId: string;
  declare restaurantCount: number;
  /** Those with a meal that ranks. */
  declare pricedRestaurantCount: number;
  /** The meals that rank. */
  declare mealCount: number;
  declare verifiedMealCount: number;
  /** The price reports of the last seven days. */
  declare weekPriceCount: number;
  declare weekContributorCount: number;
  declare websiteCount: number;
  /** The number of websites by the status of their latest reading. */
  declare readingCounts: Partial<Record<ReadingStatus, number>>;
  declare computedAt: Date;

  declare city?: NonAttribute<City>;
}

CityStatistics.init(
  {
    cityId: { type: DataTypes.TEXT, primaryKey: true },
    restaurantCount: DataTypes.INTEGER,
    pricedRestaurantCount: DataTypes.INTEGER,
    mealCount: DataTypes.INTEGER,
    verifiedMealCount: DataTypes.INTEGER,
    weekPriceCount: DataTypes.INTEGER,
    weekContributorCount: DataTypes.INTEGER,
    websiteCount: DataTypes.INTEGER,
    readingCounts: DataTypes.JSONB,
    computedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'city_statistics', timestamps: false },
);

CityStatistics.belongsTo(City, { as: 'city', foreignKey: 'cityId' });
