import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { executeStatement } from '../../database/query.js';
import { parseSearchTerms } from '../../domain/search-terms.js';
import { useTestDatabase } from '../../test/database.js';
import { createCity, createRestaurant } from '../../test/factories.js';
import { countRowsRead } from '../../test/rows-read.js';
import { findFirstRows } from './result-queries.js';

const databaseUrl = useTestDatabase();

test.each([20, 200, 2_000])(
  'a common word among %i others reads only the entries of one page',
  async wordCount => {
    const city = await createCity();
    const restaurant = await createRestaurant(city);
    await executeStatement(sql`
      INSERT INTO meals (restaurant_id, dish_name, search_text, is_side_or_drink, current_price, label, observed_at, observed_on)
      SELECT ${restaurant.id}, '', 'chicken word' || index % ${wordCount} || ' word' || index / ${wordCount}, false,
        5 + index % 37, 'from_restaurant', now(), now()
      FROM generate_series(1, 3000) index`);
    await sequelize.query('ANALYZE');

    const readCount = await countRowsRead(
      databaseUrl,
      'search_dish_entries',
      () =>
        findFirstRows({
          viewer: null,
          cityId: city.id,
          position: null,
          query: 'chicken',
          terms: parseSearchTerms('chicken'),
        }),
    );

    expect(readCount).toBeLessThanOrEqual(20);
  },
);
