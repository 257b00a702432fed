import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { createCity, createRestaurant } from '../../test/factories.js';
import { findChainByName } from './suspected-chains.js';

useTestApp();

test.each([
  ['rejected', { status: 'removed', removalReason: 'chain' }, 'zorno'],
  ['approved', { status: 'active' }, undefined],
] as const)(
  'a name of a local group that the team %s has the expected chain key',
  async (_decision, attributes, expectedKey) => {
    const city = await createCity();
    await createRestaurant(city, { ...attributes, chainKey: 'zorno' });
    expect((await findChainByName('Zorno Pizza', city))?.chainKey).toBe(
      expectedKey,
    );
  },
);
