import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
} from 'sequelize';
import { sequelize } from '../database/connection.js';

export class MenuDraftImage extends Model<
  InferAttributes<MenuDraftImage>,
  InferCreationAttributes<MenuDraftImage>
> {
  declare draftId: string;
  declare index: number;
  declare jpeg: Buffer;
}

MenuDraftImage.init(
  {
    draftId: { type: DataTypes.UUID, primaryKey: true },
    index: { type: DataTypes.SMALLINT, primaryKey: true },
    jpeg: DataTypes.BLOB,
  },
  { sequelize, tableName: 'menu_draft_images', timestamps: false },
);
