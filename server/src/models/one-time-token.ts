import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class OneTimeToken extends Model<
  InferAttributes<OneTimeToken>,
  InferCreationAttributes<OneTimeToken>
> {
  declare tokenHash: string;
  declare purpose: string;
  declare payload: unknown;
  declare expiresAt: Date;
}

OneTimeToken.init(
  {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    purpose: DataTypes.TEXT,
    payload: DataTypes.JSONB,
    expiresAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'one_time_tokens', timestamps: false },
);
