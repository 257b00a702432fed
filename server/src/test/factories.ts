import { randomBytes } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { runInTransaction } from '../database/connection.js';
import { City } from '../models/city.js';
import { Meal } from '../models/meal.js';
import { Restaurant } from '../models/restaurant.js';
import { Session } from '../models/session.js';
import { User } from '../models/user.js';
import { generateSecret, hashToken } from '../modules/auth/secrets.js';
import {
  recordPrices,
  type PriceLine,
  type PriceOrigin,
} from '../modules/prices/record-prices.js';
import { changeRestaurant } from '../modules/restaurant-changes/change-restaurants.js';
import { refreshRestaurantSummaries } from '../modules/summaries/queries.js';
import { getDateDaysAgo } from '../time.js';

export function createCity(attributes: Partial<CreationAttributes<City>> = {}) {
  return City.create({
    id: randomBytes(4).toString('hex'),
    name: 'Austin',
    region: 'Texas',
    countryCode: 'US',
    countryName: 'United States',
    currency: 'USD',
    currencyDigits: 2,
    maxPrice: '10000',
    timeZone: 'America/Chicago',
    population: 950_000,
    lat: 30.2672,
    lng: -97.7431,
    ...attributes,
  });
}

/** A signed-in user whose account is a year old. The session outlasts any time that a test sets. */
export async function createUser(
  attributes: Partial<CreationAttributes<User>> = {},
) {
  const user = await User.create({
    username: `member_${randomBytes(4).toString('hex')}`,
    createdAt: getDateDaysAgo(365),
    ...attributes,
  });
  const token = generateSecret();
  await Session.create({
    userId: user.id,
    tokenHash: hashToken(token),
    expiresAt: new Date('2100-01-01'),
  });
  return Object.assign(user, { token });
}

/** An active restaurant at the center of `city`, with its summary. */
export function createRestaurant(
  city: City,
  attributes: Partial<CreationAttributes<Restaurant>> = {},
) {
  return runInTransaction(async transaction => {
    const restaurant = await Restaurant.create(
      {
        cityId: city.id,
        name: 'Taquería Doña Luz',
        category: 'mexican',
        address: '14 Pecan Row',
        lat: city.lat,
        lng: city.lng,
        status: 'active',
        ...attributes,
      },
      { transaction },
    );
    await refreshRestaurantSummaries([restaurant.id], transaction);
    return restaurant;
  });
}

/** The prices of one write: from the user `userId`, or from the restaurant's website when there is none. */
export function createMenu(
  restaurant: { id: string },
  lines: Partial<PriceLine>[],
  {
    userId = null,
    source = userId ? 'user' : 'website',
    observedAt = new Date(),
  }: Partial<PriceOrigin> = {},
) {
  return runInTransaction(transaction =>
    changeRestaurant(restaurant.id, transaction, lockedRestaurant =>
      recordPrices(
        lockedRestaurant,
        lines.map(line => ({
          dishName: 'Migas plate',
          price: '7.25',
          ...line,
        })),
        { source, userId, observedAt },
        transaction,
      ),
    ),
  );
}

/** `createMenu` for one price. */
export async function createPrice(
  restaurant: { id: string },
  {
    userId,
    source,
    observedAt,
    ...line
  }: Partial<PriceLine & PriceOrigin> = {},
) {
  const origin = { userId, source, observedAt };
  const [recordedPrice] = await createMenu(restaurant, [line], origin);
  const { meal, report } = recordedPrice!;
  return { meal: Meal.build(meal, { isNewRecord: false, raw: true }), report };
}
