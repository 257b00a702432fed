import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';

export class Notification extends Model<
  InferAttributes<Notification>,
  InferCreationAttributes<Notification>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare type: 'list_changed' | 'upvote';
  declare refId: string;
  declare voterId: string | null;
  declare queuedUntil: Date | null;
  declare sentAt: Date | null;
  declare receivedAt: Date | null;
  declare droppedAt: Date | null;
  declare createdAt: CreationOptional<Date>;
}

Notification.init(
  {
    id: defineIdColumn(),
    userId: DataTypes.UUID,
    type: DataTypes.TEXT,
    refId: DataTypes.UUID,
    voterId: DataTypes.UUID,
    queuedUntil: DataTypes.DATE,
    sentAt: DataTypes.DATE,
    receivedAt: DataTypes.DATE,
    droppedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'notifications' },
);
