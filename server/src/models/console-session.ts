import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class ConsoleSession extends Model<
  InferAttributes<ConsoleSession>,
  InferCreationAttributes<ConsoleSession>
> {
  declare tokenHash: string;
  declare userId: string;
  declare expiresAt: Date;
}

ConsoleSession.init(
  {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'console_sessions', timestamps: false },
);
