import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';

/** 0 is a withdrawn vote. */
export type VoteValue = 1 | -1 | 0;

export class Vote extends Model<
  InferAttributes<Vote>,
  InferCreationAttributes<Vote>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare listId: string | null;
  declare restaurantId: string;
  declare value: VoteValue;
  declare createdAt: CreationOptional<Date>;
}

Vote.init(
  {
    id: defineIdColumn(),
    userId: DataTypes.UUID,
    listId: DataTypes.UUID,
    restaurantId: DataTypes.UUID,
    value: DataTypes.SMALLINT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'votes' },
);
