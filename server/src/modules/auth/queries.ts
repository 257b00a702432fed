import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { hashToken } from './secrets.js';

export async function findSessionRow(
  token: string,
): Promise<(Viewer & { expiresAt: Date }) | undefined> {
  const [row] = await selectRows<Viewer & { expiresAt: Date }>(sql`
    SELECT users.id, users.username, users.created_at AS "createdAt", sessions.id AS "sessionId", expires_at AS "expiresAt",
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id) AS "blockedUserIds",
      ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = users.id) AS "blockerUserIds"
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)} AND users.banned_at IS NULL`);
  return row;
}

/** Deletes the one-time tokens whose payload holds the subject or the email of one of the user's identities. */
export async function deleteUnfinishedSignIns(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`DELETE FROM one_time_tokens USING identities
      WHERE identities.user_id = ${userId} AND (payload #>> '{claims,subject}' = subject
        OR coalesce(payload #>> '{claims,email}', payload ->> 'unprovenEmail') = email)`,
    transaction,
  );
}
