import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { Restaurant } from './restaurant.js';

export const READING_STATUSES = [
  'queued',
  'drafted',
  'unchanged',
  'no_prices',
  'robots',
  'platform',
  'private_address',
  'unreachable',
  'unreadable',
] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

/** The state of the latest reading of a restaurant's website. */
export class WebsiteReading extends Model<
  InferAttributes<WebsiteReading>,
  InferCreationAttributes<WebsiteReading>
> {
  declare restaurantId: string;
  declare status: ReadingStatus;
  /** The cause of a failure, for the team. */
  declare detail: string | null;
  declare readAt: Date | null;

  declare restaurant?: NonAttribute<Restaurant>;
}

WebsiteReading.init(
  {
    restaurantId: { type: DataTypes.UUID, primaryKey: true },
    status: DataTypes.TEXT,
    detail: DataTypes.TEXT,
    readAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'website_readings', timestamps: false },
);

WebsiteReading.belongsTo(Restaurant, {
  as: 'restaurant',
  foreignKey: 'restaurantId',
});
