import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { sequelize } from '../database/connection.js';
import { defineIdColumn } from './columns.js';
import { Restaurant } from './restaurant.js';

export const DRAFT_SOURCES = ['website', 'owner'] as const;
export type DraftSource = (typeof DRAFT_SOURCES)[number];

/** A page or file that a draft was read from. */
export interface DraftPage {
  /** The file's name, or the page's URL. */
  name: string;
  url: string | null;
  text: string;
  /** Its rows in `MenuDraftImage`. */
  imageIndexes: number[];
}

/** A line as it was read. The reviewer's edits go into the price reports only. */
export interface DraftLine {
  dish: string;
  price: string;
  section: string | null;
  isSideOrDrink: boolean;
  isVegetarian: boolean;
  isLowConfidence: boolean;
  isOutlier: boolean;
  sourceUrl?: string;
}

export interface Publication {
  /** The reports that publishing created. */
  createdReportIds: string[];
  /** The meals that publishing marked as no longer served. */
  hiddenMealIds: string[];
  /** Each line's report, by the line's index. An unchanged line keeps the previous draft's. */
  lineReportIds: (string | null)[];
}

export class MenuDraft extends Model<
  InferAttributes<MenuDraft>,
  InferCreationAttributes<MenuDraft>
> {
  declare id: CreationOptional<string>;
  declare restaurantId: string;
  declare status: 'pending' | 'published' | 'discarded' | 'withdrawn';
  declare source: DraftSource;
  /** False for an upload or a paste. */
  declare isCrawled: boolean;
  /** The published reading of the same website, whose differences this draft shows. */
  declare previousDraftId: string | null;
  declare pages: DraftPage[];
  declare lines: DraftLine[];
  declare warnings: string[];
  declare publication: Publication | null;
  declare readAt: Date;
  declare reviewedAt: Date | null;
  declare createdAt: CreationOptional<Date>;

  declare restaurant?: NonAttribute<Restaurant>;
}

MenuDraft.init(
  {
    id: defineIdColumn(),
    restaurantId: DataTypes.UUID,
    status: DataTypes.TEXT,
    source: DataTypes.TEXT,
    isCrawled: DataTypes.BOOLEAN,
    previousDraftId: DataTypes.UUID,
    pages: DataTypes.JSONB,
    lines: DataTypes.JSONB,
    warnings: DataTypes.ARRAY(DataTypes.TEXT),
    publication: DataTypes.JSONB,
    readAt: DataTypes.DATE,
    reviewedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  },
  { sequelize, tableName: 'menu_drafts' },
);

MenuDraft.belongsTo(Restaurant, {
  as: 'restaurant',
  foreignKey: 'restaurantId',
});

/** The drafts that wait for review. */
MenuDraft.addScope('queued', {
  where: { status: 'pending' },
  include: {
    model: Restaurant.scope('active'),
    as: 'restaurant',
    required: true,
  },
});
