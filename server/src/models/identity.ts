import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { User } from './user.js';

export const PROVIDERS = ['apple', 'google', 'whatsapp', 'email'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Apple revokes a refresh token only for the client that it was issued to. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export class Identity extends Model<
  InferAttributes<Identity>,
  InferCreationAttributes<Identity>
> {
  declare provider: Provider;
  declare subject: string;
  declare userId: string;
  declare email: string | null;
  declare phone: string | null;
  declare appleGrant: AppleGrant | null;
  declare createdAt: CreationOptional<Date>;
}

Identity.init(
  {
    provider: { type: DataTypes.TEXT, primaryKey: true },
    subject: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    email: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    appleGrant: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'identities' },
);

User.hasMany(Identity, { as: 'identities', foreignKey: 'userId' });
