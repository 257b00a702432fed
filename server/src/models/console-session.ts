import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { User } from './user.js';

export class ConsoleSession extends Model<
  InferAttributes<ConsoleSession>,
  InferCreationAttributes<ConsoleSession>
> {
  declare tokenHash: string;
  declare userId: string;
  declare expiresAt: Date;

  declare user?: NonAttribute<User>;
}

ConsoleSession.init(
  {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'console_sessions', timestamps: false },
);

ConsoleSession.belongsTo(User, { as: 'user', foreignKey: 'userId' });
