import type { Transaction } from 'sequelize';
import { Session } from '../../models/session.js';
import { closeSockets } from '../realtime/events.js';
import { generateSecret, hashToken } from './secrets.js';

export async function createSession(
  userId: string,
  transaction?: Transaction,
): Promise<string> {
  const token = generateSecret();
  await Session.create(
    { userId, tokenHash: hashToken(token) },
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
