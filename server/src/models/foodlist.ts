import {
  DataTypes,
  Model,
  Op,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { City } from './city.js';
import { defineIdColumn, defineSearchableColumn } from './columns.js';
import type { ListItem } from './list-item.js';

/** A sentence of a pasted post. It is `unmatched` if it seems to be an entry but names no single restaurant. */
export interface ThreadLine {
  text: string;
  status: 'used' | 'unmatched' | 'ignored';
}

export class Foodlist extends Model<
  InferAttributes<Foodlist>,
  InferCreationAttributes<Foodlist>
> {
  declare id: CreationOptional<string>;
  declare title: string;
  declare searchText: CreationOptional<string>;
  declare cityId: string;
  declare ownerId: string | null;
  declare official: CreationOptional<boolean>;
  declare fromThread: CreationOptional<boolean>;
  declare threadUrl: string | null;
  declare threadPostedOn: string | null;
  /** Kept for the reviewer until the list is published. */
  declare threadLines: ThreadLine[] | null;
  declare followerCount: CreationOptional<number>;
  declare publishedAt: Date | null;
  declare updatedAt: Date;

  /** Associated in list-item.ts. */
  declare items?: NonAttribute<ListItem[]>;
  declare city?: NonAttribute<City>;
}

Foodlist.init(
  {
    id: defineIdColumn(),
    title: defineSearchableColumn('title'),
    searchText: DataTypes.TEXT,
    cityId: DataTypes.TEXT,
    ownerId: DataTypes.UUID,
    official: DataTypes.BOOLEAN,
    fromThread: DataTypes.BOOLEAN,
    threadUrl: DataTypes.TEXT,
    threadPostedOn: DataTypes.DATEONLY,
    threadLines: DataTypes.JSONB,
    followerCount: DataTypes.INTEGER,
    publishedAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'foodlists', timestamps: false },
);

Foodlist.belongsTo(City, { as: 'city', foreignKey: 'cityId' });

Foodlist.addScope('published', { where: { publishedAt: { [Op.ne]: null } } });
