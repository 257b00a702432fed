import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
} from 'sequelize';
import { normalizeSearchText } from '../domain/search-text.js';

export function defineIdColumn(): ModelAttributeColumnOptions {
  return {
    type: DataTypes.UUID,
    primaryKey: true,
    defaultValue: DataTypes.UUIDV4,
  };
}

/** A text column that keeps the model's `searchText` synchronized with it. */
export function defineSearchableColumn(
  attributeName: string,
): ModelAttributeColumnOptions {
  return {
    type: DataTypes.TEXT,
    set(this: Model, value: string) {
      this.setDataValue(attributeName, value);
      this.setDataValue('searchText', normalizeSearchText(value));
    },
  };
}
