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
import { normalizeSearchText } from '../domain/search-text.js';
import { City } from './city.js';
import { defineIdColumn, defineSearchableColumn } from './columns.js';

export const CATEGORIES = [
  'mexican',
  'indian',
  'noodles',
  'pizza',
  'burgers',
  'chinese',
  'japanese',
  'italian',
  'middle_eastern',
  'barbecue',
  'chicken',
  'seafood',
  'sandwiches',
  'breakfast',
  'cafe',
  'bakery',
  'vegetarian',
  'home_cooking',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'jain',
  'gluten_free',
  'dairy_free',
] as const;
export type Diet = (typeof DIETS)[number];

export const RESTAURANT_STATUSES = ['pending', 'active', 'removed'] as const;
export type RestaurantStatus = (typeof RESTAURANT_STATUSES)[number];

export const REMOVAL_REASONS = [
  'chain',
  'duplicate',
  'closed',
  'other',
] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export type ChainEvidence =
  'brand' | 'sites' | 'website' | 'operator' | 'branch' | 'other_cities';

export type ReviewReason = 'closed' | 'missing' | 'facility';

export interface OpeningHours {
  /** The hours in OpenStreetMap's `opening_hours` syntax. */
  source: string;
  /** Half-open intervals in minutes from Monday 00:00, in the city's time zone. */
  weeklyIntervals: [startMinute: number, endMinute: number][];
  /** Where `weeklyIntervals` has no opening, the state within these is unknown rather than closed. */
  uncertainIntervals?: [startMinute: number, endMinute: number][];
  /** Set when `source` has seasons or dates. The intervals then describe the coming days, and a daily job renews them. */
  isDateDependent?: true;
}

export class Restaurant extends Model<
  InferAttributes<Restaurant>,
  InferCreationAttributes<Restaurant>
> {
  declare id: CreationOptional<string>;
  declare cityId: string;
  declare name: string;
  declare searchText: CreationOptional<string>;
  declare otherNames: CreationOptional<string[]>;
  declare otherNamesSearchText: CreationOptional<string>;
  declare category: Category;
  declare otherCategories: CreationOptional<Category[]>;
  /** OpenStreetMap's `cuisine` values, such as `south_indian`. */
  declare cuisines: CreationOptional<string[]>;
  /** The diets that it caters for, wholly or in part. */
  declare diets: CreationOptional<Diet[]>;
  /** Whether every dish is vegetarian or vegan. */
  declare isWhollyVegetarian: CreationOptional<boolean>;
  declare lat: number | null;
  declare lng: number | null;
  declare address: CreationOptional<string>;
  declare addressSearchText: CreationOptional<string>;
  declare phone: string | null;
  declare whatsapp: string | null;
  declare website: string | null;
  declare menuUrl: string | null;
  declare hours: OpeningHours | null;
  declare externalPlaceId: string | null;
  declare status: RestaurantStatus;
  declare isSuspectedChain: CreationOptional<boolean>;
  /** The same for the sites of one suspected chain in a city. */
  declare chainKey: string | null;
  declare chainEvidence: ChainEvidence | null;
  /** Why an import asks the team to review the restaurant. */
  declare reviewReason: ReviewReason | null;
  declare removalReason: RemovalReason | null;
  declare mergedIntoId: string | null;
  declare reviewedAt: Date | null;
  declare createdBy: string | null;
  declare createdAt: CreationOptional<Date>;

  declare city?: NonAttribute<City>;
}

function defineTextListColumn() {
  return { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] };
}

Restaurant.init(
  {
    id: defineIdColumn(),
    cityId: DataTypes.TEXT,
    name: defineSearchableColumn('name'),
    searchText: DataTypes.TEXT,
    otherNames: {
      ...defineTextListColumn(),
      set(names: string[]) {
        this.setDataValue('otherNames', names);
        this.setDataValue(
          'otherNamesSearchText',
          normalizeSearchText(names.join(' ')),
        );
      },
    },
    otherNamesSearchText: { type: DataTypes.TEXT, defaultValue: '' },
    category: DataTypes.TEXT,
    otherCategories: defineTextListColumn(),
    cuisines: defineTextListColumn(),
    diets: defineTextListColumn(),
    isWhollyVegetarian: { type: DataTypes.BOOLEAN, defaultValue: false },
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    address: {
      type: DataTypes.TEXT,
      defaultValue: '',
      set(address: string) {
        this.setDataValue('address', address);
        this.setDataValue('addressSearchText', normalizeSearchText(address));
      },
    },
    addressSearchText: { type: DataTypes.TEXT, defaultValue: '' },
    phone: DataTypes.TEXT,
    whatsapp: DataTypes.TEXT,
    website: DataTypes.TEXT,
    menuUrl: DataTypes.TEXT,
    hours: DataTypes.JSONB,
    externalPlaceId: DataTypes.TEXT,
    status: DataTypes.TEXT,
    isSuspectedChain: { type: DataTypes.BOOLEAN, defaultValue: false },
    chainKey: DataTypes.TEXT,
    chainEvidence: DataTypes.TEXT,
    reviewReason: DataTypes.TEXT,
    removalReason: DataTypes.TEXT,
    mergedIntoId: DataTypes.UUID,
    reviewedAt: DataTypes.DATE,
    createdBy: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'restaurants' },
);

Restaurant.belongsTo(City, { as: 'city', foreignKey: 'cityId' });

Restaurant.addScope('active', { where: { status: 'active' } });
Restaurant.addScope('pending', { where: { status: 'pending' } });
Restaurant.addScope('awaitingReview', {
  where: {
    [Op.or]: [
      { status: 'pending' },
      { status: 'active', reviewReason: { [Op.ne]: null } },
    ],
  },
});
