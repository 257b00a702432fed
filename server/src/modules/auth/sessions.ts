import { createHash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { Session } from '../../models/session.js';

/** The member who makes a request. */
export interface Viewer {
  id: string;
  username: string;
  createdAt: Date;
  sessionId: string;
  /** Members whose profiles and content are hidden from this one. */
  blockedUserIds: string[];
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function createSession(userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await Session.create({ userId, tokenHash: hashToken(token) });
  return token;
}

export async function findViewer(token: string): Promise<Viewer | null> {
  const [viewer] = await selectRows<Viewer>(sql`
    SELECT users.id, users.username, users.created_at AS "createdAt", sessions.id AS "sessionId",
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id) AS "blockedUserIds"
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${hashToken(token)} AND users.banned_at IS NULL`);
  return viewer ?? null;
}
