import type { Attributes, Model, ModelStatic } from 'sequelize';
import sql, { raw, type Sql } from 'sql-template-tag';

function listColumns(model: ModelStatic<Model>) {
  return Object.entries(model.getAttributes()).map(([name, { field }]) => ({
    name,
    field: field ?? name,
  }));
}

/** Every column of `model`'s table, under its attribute's name. */
export function buildModelColumns(model: ModelStatic<Model>): Sql {
  return raw(
    listColumns(model)
      .map(({ name, field }) => `${model.tableName}.${field} AS "${name}"`)
      .join(', '),
  );
}

/**
 * Inserts or replaces `rows` by id in one statement. Unlike `bulkCreate` it builds no model instances, which would cost
 * more than the statement. The database assigns `receiptOrder`, in the order of `rows`.
 */
export function buildUpsert<Instance extends Model>(
  model: ModelStatic<Instance>,
  rows: Attributes<Instance>[],
): Sql {
  const columns = listColumns(model).filter(
    ({ name }) => name !== 'receiptOrder',
  );
  const records = rows.map(row =>
    Object.fromEntries(columns.map(({ name, field }) => [field, row[name]])),
  );
  const table = raw(model.tableName);
  const fields = raw(columns.map(({ field }) => field).join(', '));
  const assignments = columns
    .filter(({ name }) => name !== 'id')
    .map(({ field }) => `${field} = EXCLUDED.${field}`);
  return sql`INSERT INTO ${table} (${fields})
    SELECT ${fields} FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(records)})
    ON CONFLICT (id) DO UPDATE SET ${raw(assignments.join(', '))}`;
}
