import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

/** A redirect, by default to the page that held the form, or a page of results. */
export type FormOutcome =
  | { notice?: string; location?: string }
  | { viewName: string; data: Record<string, unknown> };

export class ConsoleSubmission extends Model<
  InferAttributes<ConsoleSubmission>,
  InferCreationAttributes<ConsoleSubmission>
> {
  declare key: string;
  declare outcome: FormOutcome | null;
  declare createdAt: CreationOptional<Date>;
}

ConsoleSubmission.init(
  {
    key: { type: DataTypes.TEXT, primaryKey: true },
    outcome: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'console_submissions' },
);
