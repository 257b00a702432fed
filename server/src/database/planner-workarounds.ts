// PostgreSQL plans a prepared statement once, for average parameters, unless it estimates that planning each execution
// for its actual parameters is cheaper. Both estimates can be wrong, and these functions correct them. Add one only if
// it saves at least 20% of a route's time; docs/performance.md has the measurements.
import sql, { raw, type Sql } from 'sql-template-tag';

/**
 * `condition`, in a form that the planner expects half of all rows to pass. Where it expects a single row, it reads and
 * sorts every candidate instead of reading the head of an index.
 */
export function hideSelectivity(condition: Sql): Sql {
  return sql`COALESCE(${condition}, false)`;
}

/** `expression` in a subquery, which is evaluated once. For a selective value that it can see, the planner replans. */
export function hideFromPlanner(expression: Sql): Sql {
  return sql`(SELECT ${expression})`;
}

/** An array whose length the planner cannot see. For a short one that it can see, it replans. */
export function hideArrayLength(
  values: string[] | number[],
  type: 'text' | 'int' = 'text',
): Sql {
  const arrayType = raw(`${type}[]`);
  return sql`${hideFromPlanner(sql`${values}::${arrayType}`)}::${arrayType}`;
}

/** A LIMIT or OFFSET that varies, in a form that gives the planner no reason to replan. Null means none. */
export function hideRowCount(rowCount: number | null): Sql {
  return hideFromPlanner(sql`${rowCount}::int`);
}

/** A LIMIT as a literal. The planner takes a bound one as a tenth of the rows, overestimates the joins, and replans. */
export function buildLiteralLimit(rowCount: number): Sql {
  return raw(String(rowCount));
}

/** `buildExpression(value)`, or `fallback` for null. A bound NULL lets the planner drop a subquery, so it replans. */
export function avoidNullParameter<Value>(
  value: Value | null,
  buildExpression: (value: Value) => Sql,
  fallback: Sql,
): Sql {
  return value === null ? fallback : buildExpression(value);
}

/**
 * The row `(rank, id)` as an exclusive upper bound, where NULLs mean no bound. They become sentinel values above every
 * rank, because a condition of the form `bound IS NULL OR …` cannot end an index scan.
 */
export function buildOptionalUpperBound(rank: Sql, id: Sql): Sql {
  return sql`(COALESCE(${rank}, 2147483647), COALESCE(${id}, '00000000-0000-0000-0000-000000000000'))`;
}

/**
 * `subquery`, run as one index lookup for each outer row. Merged into the outer query, it can become a join that reads
 * a whole city's rows.
 */
export function preventFlattening(subquery: Sql): Sql {
  return sql`${subquery} OFFSET 0`;
}

/**
 * `orderedQuery` as a subquery that is read in its index's order, and only as far as the outer query needs. The planner
 * expects so few rows in a `cube` that it would otherwise read and sort them all. The LIMIT has no effect on the rows.
 */
export function readInIndexOrder(orderedQuery: Sql): Sql {
  return sql`(${orderedQuery} LIMIT ${hideFromPlanner(sql`NULL::int`)})`;
}
