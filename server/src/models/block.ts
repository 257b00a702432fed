import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class Block extends Model<
  InferAttributes<Block>,
  InferCreationAttributes<Block>
> {
  declare blockerId: string;
  declare blockedId: string;
  declare createdAt: CreationOptional<Date>;
}

Block.init(
  {
    blockerId: { type: DataTypes.UUID, primaryKey: true },
    blockedId: { type: DataTypes.UUID, primaryKey: true },
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'blocks' },
);
