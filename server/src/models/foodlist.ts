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
    followerCount: DataTypes.INTEGER,
    publishedAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'foodlists', timestamps: false },
);

Foodlist.belongsTo(City, { as: 'city', foreignKey: 'cityId' });

Foodlist.addScope('published', { where: { publishedAt: { [Op.ne]: null } } });
