import assert from 'node:assert';
import type { ClientBase, QueryResultRow } from 'pg';
import { QueryTypes, type Transaction } from 'sequelize';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { sequelize } from './connection.js';

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs a bound statement and returns its result rows. Outside a transaction it runs as a prepared statement on Sequelize's
 * pool, so PostgreSQL reuses its plan. The text of `query` must therefore come from a finite set: bind lists as one array.
 */
export async function executeStatement<Row extends QueryResultRow>(
  query: Sql,
  transaction?: Transaction,
): Promise<Row[]> {
  const { text, values } = query;
  if (transaction) {
    return sequelize.query<Row>(text, {
      bind: values,
      type: QueryTypes.SELECT,
      transaction,
    });
  }
  // Sequelize types a connection as `object`; with the postgres dialect it is a pg client.
  const client = (await sequelize.connectionManager.getConnection({
    type: 'read',
  })) as ClientBase;
  try {
    return (
      await client.query<Row>({ name: getStatementName(text), text, values })
    ).rows;
  } finally {
    sequelize.connectionManager.releaseConnection(client);
  }
}

/** `executeStatement` for a query without side effects. */
export function selectRows<Row extends QueryResultRow>(
  query: Sql,
  transaction?: Transaction,
): Promise<Row[]> {
  return executeStatement<Row>(query, transaction);
}

/** The rows of `query` as one JSON value, which is faster to parse than their fields one by one. */
export function buildJsonRows(query: Sql): Sql {
  return sql`array_to_json(ARRAY(SELECT selected FROM (${query}) selected))`;
}

/**
 * Runs several queries in one round trip, and returns the rows of each under its key in `queries`. Their columns must be
 * of JSON types.
 */
export async function selectRowSets<RowSets extends Record<string, object[]>>(
  queries: Record<keyof RowSets, Sql>,
): Promise<RowSets> {
  const columns = Object.entries(queries).map(
    ([name, query]) => sql`${buildJsonRows(query)} AS "${raw(name)}"`,
  );
  const [rowSets] = await selectRows<RowSets>(sql`SELECT ${join(columns)}`);
  assert(rowSets);
  return rowSets;
}
