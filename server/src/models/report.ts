import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';

export const REPORT_TARGET_TYPES = [
  'photo',
  'profile_photo',
  'profile',
  'list',
  'restaurant',
  'meal',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export class Report extends Model<
  InferAttributes<Report>,
  InferCreationAttributes<Report>
> {
  declare id: CreationOptional<string>;
  declare reporterId: string | null;
  declare targetType: ReportTargetType;
  declare targetId: string;
  declare reason: string;
  declare status: CreationOptional<'open' | 'closed'>;
  declare createdAt: CreationOptional<Date>;
}

Report.init(
  {
    id: defineIdColumn(),
    reporterId: DataTypes.UUID,
    targetType: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    reason: DataTypes.TEXT,
    status: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'reports' },
);

Report.addScope('open', { where: { status: 'open' } });
