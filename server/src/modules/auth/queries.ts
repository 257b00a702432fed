import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { hashToken } from './secrets.js';

export async function findViewer(token: string): Promise<Viewer | null> {
  const [viewer] = await selectRows<Viewer>(sql`
    SELECT users.id, users.username, users.created_at AS "createdAt", sessions.id AS "sessionId",
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id) AS "blockedUserIds",
      ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = users.id) AS "blockerUserIds"
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)} AND users.banned_at IS NULL`);
  return viewer ?? null;
}

/** Deletes the one-time tokens whose payload holds one of `subjects` or `emails`. */
export async function deleteUnfinishedSignIns(
  subjects: string[],
  emails: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`DELETE FROM one_time_tokens
      WHERE payload #>> '{claims,subject}' = ANY(${subjects}::text[])
        OR coalesce(payload #>> '{claims,email}', payload ->> 'unprovenEmail') = ANY(${emails}::text[])`,
    transaction,
  );
}
