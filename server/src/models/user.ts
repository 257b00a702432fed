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
import { defineIdColumn } from './columns.js';
import type { Identity } from './identity.js';

export const FOOD_FRIENDS = [
  'avocado',
  'taco',
  'dumpling',
  'noodles',
  'pizza',
  'croissant',
  'sushi',
  'chilli',
] as const;
export type FoodFriend = (typeof FOOD_FRIENDS)[number];

export class User extends Model<
  InferAttributes<User>,
  InferCreationAttributes<User>
> {
  declare id: CreationOptional<string>;
  declare username: string;
  declare photoId: string | null;
  declare cityId: string | null;
  declare foodFriend: FoodFriend | null;
  declare role: CreationOptional<'member' | 'team'>;
  declare mapsApp: 'apple' | 'google' | null;
  declare timeZone: CreationOptional<string>;
  declare quietStart: CreationOptional<string>;
  declare quietEnd: CreationOptional<string>;
  /** The last unequal `quietStart` and `quietEnd`. */
  declare lastQuietStart: CreationOptional<string>;
  declare lastQuietEnd: CreationOptional<string>;
  declare notifyListChanges: CreationOptional<boolean>;
  declare notifyUpvotes: CreationOptional<boolean>;
  declare bannedAt: Date | null;
  declare createdAt: CreationOptional<Date>;

  /** Associated in identity.ts. */
  declare identities?: NonAttribute<Identity[]>;
  declare city?: NonAttribute<City | null>;
}

User.init(
  {
    id: defineIdColumn(),
    username: DataTypes.TEXT,
    photoId: DataTypes.UUID,
    cityId: DataTypes.TEXT,
    foodFriend: DataTypes.TEXT,
    role: DataTypes.TEXT,
    mapsApp: DataTypes.TEXT,
    timeZone: DataTypes.TEXT,
    quietStart: DataTypes.TEXT,
    quietEnd: DataTypes.TEXT,
    lastQuietStart: DataTypes.TEXT,
    lastQuietEnd: DataTypes.TEXT,
    notifyListChanges: DataTypes.BOOLEAN,
    notifyUpvotes: DataTypes.BOOLEAN,
    bannedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'users' },
);

User.belongsTo(City, { as: 'city', foreignKey: 'cityId' });

User.addScope('banned', { where: { bannedAt: { [Op.ne]: null } } });
User.addScope('team', { where: { role: 'team' } });
