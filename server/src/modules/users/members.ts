import type { Transaction } from 'sequelize';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import { User } from '../../models/user.js';
import { revokeMemberSessions, type Viewer } from '../auth/sessions.js';
import type { CityResponse } from '../cities/city-response.js';
import { findCity } from '../cities/get-city.js';
import type { NewMember, ProfileChanges } from './schemas.js';
import { claimUsername } from './usernames.js';

async function requireCity(
  cityId: string,
  transaction?: Transaction,
): Promise<CityResponse> {
  const city = await findCity(cityId, transaction);
  if (!city) {
    throw createFieldError(
      'city_not_found',
      'cityId',
      `No city has id ${JSON.stringify(cityId)}`,
    );
  }
  return city;
}

export async function createMember(
  member: NewMember,
  transaction?: Transaction,
): Promise<User> {
  // The city's time zone serves quiet hours until the phone reports its own.
  const city = member.cityId
    ? await requireCity(member.cityId, transaction)
    : undefined;
  return claimUsername(member.username, () =>
    User.create({ ...member, timeZone: city?.timeZone }, { transaction }),
  );
}

export async function updateMember(
  viewer: Viewer,
  changes: ProfileChanges,
): Promise<void> {
  if (changes.cityId) {
    await requireCity(changes.cityId);
  }
  const save = () => User.update(changes, { where: { id: viewer.id } });
  await (changes.username && changes.username !== viewer.username
    ? claimUsername(changes.username, save)
    : save());
}

/** Signs the member out everywhere, hides their profile and refuses their sign-ins. Their prices and photos stay. */
export async function banUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await setBannedAt(userId, new Date(), transaction);
  await revokeMemberSessions(userId, transaction);
}

export function unbanUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  return setBannedAt(userId, null, transaction);
}

async function setBannedAt(
  userId: string,
  bannedAt: Date | null,
  transaction: Transaction,
): Promise<void> {
  const [rowCount] = await User.update(
    { bannedAt },
    { where: { id: userId }, transaction },
  );
  if (rowCount === 0) {
    throw createNotFoundError('user', userId);
  }
}
