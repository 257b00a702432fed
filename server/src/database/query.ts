import type { ClientBase, QueryResultRow } from 'pg';
import { QueryTypes, type Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { sequelize } from './connection.js';

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs bound SQL and returns its rows. Outside a transaction it runs as a prepared statement on Sequelize's pool, so
 * PostgreSQL reuses its plan. The text of `query` must therefore come from a finite set: bind lists as one array.
 */
export async function selectRows<Row extends QueryResultRow>(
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

/** Like `selectRows`, for many wide rows of JSON types: parsing one JSON value is faster than parsing each field. */
export async function selectRowsAsJson<Row>(query: Sql): Promise<Row[]> {
  const [result] = await selectRows<{ rows: Row[] }>(
    sql`SELECT array_to_json(ARRAY(SELECT selected FROM (${query}) selected)) AS rows`,
  );
  return result?.rows ?? [];
}
