import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import type { Viewer } from '../../http/authentication.js';
import { ConsoleSession } from '../../models/console-session.js';
import { Session } from '../../models/session.js';
import { DAY_MS } from '../../time.js';
import { closeSockets } from '../realtime/events.js';
import { deleteUnfinishedSignIns, findSessionRow } from './queries.js';
import { generateSecret, hashToken } from './secrets.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** A session is renewed at most this often, so that almost every request authenticates with one read. */
const RENEWAL_INTERVAL_MS = DAY_MS;

function getExpiryTime(): Date {
  return new Date(Date.now() + IDLE_TIMEOUT_MS);
}

/** Returns the token's user, or null if its session is unknown, expired or banned. */
export async function findViewer(token: string): Promise<Viewer | null> {
  const row = await findSessionRow(token);
  const remainingMs = row ? row.expiresAt.getTime() - Date.now() : 0;
  if (!row || remainingMs <= 0) {
    return null;
  }
  if (remainingMs <= IDLE_TIMEOUT_MS - RENEWAL_INTERVAL_MS) {
    await Session.update(
      { expiresAt: getExpiryTime() },
      { where: { id: row.sessionId } },
    );
  }
  return row;
}

export async function createSession(
  userId: string,
  transaction?: Transaction,
): Promise<string> {
  const token = generateSecret();
  await Session.create(
    { userId, tokenHash: hashToken(token), expiresAt: getExpiryTime() },
    { transaction },
  );
  return token;
}

export async function revokeSession(sessionId: string): Promise<void> {
  await Session.destroy({ where: { id: sessionId } });
  await closeSockets({ sessionId });
}

export async function revokeUserSessions(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await Session.destroy({ where: { userId }, transaction });
  await closeSockets({ userId }, transaction);
}

/** Ends the user's sessions in the app and the console, and the sign-ins that could still start one. */
export function signOutEverywhere(userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    await deleteUnfinishedSignIns(userId, transaction);
    await ConsoleSession.destroy({ where: { userId }, transaction });
    await revokeUserSessions(userId, transaction);
  });
}

export async function deleteExpiredSessions(): Promise<void> {
  await Session.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
}
