import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class Follow extends Model<
  InferAttributes<Follow>,
  InferCreationAttributes<Follow>
> {
  declare followerId: string;
  declare targetType: 'user' | 'list';
  declare targetId: string;
  declare createdAt: CreationOptional<Date>;
}

Follow.init(
  {
    followerId: { type: DataTypes.UUID, primaryKey: true },
    targetType: { type: DataTypes.TEXT, primaryKey: true },
    targetId: { type: DataTypes.UUID, primaryKey: true },
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'follows' },
);
