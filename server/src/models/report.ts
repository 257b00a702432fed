import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';
import type { PriceSource } from './price-report.js';

export const REPORT_TARGET_TYPES = [
  'photo',
  'profile_photo',
  'profile',
  'list',
  'restaurant',
  'meal',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

/** What was reported, as it stood at the time. */
export interface ReportSnapshot {
  /** The username, list title, restaurant name or dish name. */
  name?: string;
  address?: string;
  photoId?: string;
  price?: string;
  source?: PriceSource;
}

export class Report extends Model<
  InferAttributes<Report>,
  InferCreationAttributes<Report>
> {
  declare id: CreationOptional<string>;
  declare reporterId: string | null;
  declare targetType: ReportTargetType;
  declare targetId: string;
  declare reason: string;
  declare note: string | null;
  /** Null in reports that were filed before snapshots were stored. */
  declare snapshot: ReportSnapshot | null;
  /** The user who contributed what the snapshot holds. */
  declare authorId: string | null;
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
    note: DataTypes.TEXT,
    snapshot: DataTypes.JSONB,
    authorId: DataTypes.UUID,
    status: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'reports' },
);

Report.addScope('open', { where: { status: 'open' } });
