import type { Transaction } from 'sequelize';
import { createFieldError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { User } from '../../models/user.js';
import type { CityResponse } from '../cities/city-response.js';
import { findCity } from '../cities/queries.js';
import type { NewUser, ProfileChanges } from './schemas.js';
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

export async function createAccount(
  user: NewUser,
  transaction?: Transaction,
): Promise<User> {
  // The city's time zone serves quiet hours until the phone reports its own.
  const city = user.cityId
    ? await requireCity(user.cityId, transaction)
    : undefined;
  return claimUsername(user.username, () =>
    User.create({ ...user, timeZone: city?.timeZone }, { transaction }),
  );
}

export async function updateProfile(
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
