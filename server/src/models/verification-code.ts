import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';

export class VerificationCode extends Model<
  InferAttributes<VerificationCode>,
  InferCreationAttributes<VerificationCode>
> {
  declare id: CreationOptional<string>;
  declare issueOrder: CreationOptional<string>;
  declare addressHash: string;
  declare codeHash: string;
  declare status: 'sending' | 'sent' | 'used';
  declare wrongGuessCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

VerificationCode.init(
  {
    id: defineIdColumn(),
    issueOrder: DataTypes.BIGINT,
    addressHash: DataTypes.TEXT,
    codeHash: DataTypes.TEXT,
    status: DataTypes.TEXT,
    wrongGuessCount: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'verification_codes' },
);
