import { describe, expect, it } from 'vitest';
import { createTextLines } from '../../test/menu-page.js';
import { combineReadings } from './combine-readings.js';

function createReading(text: string, confidence: number) {
  return createTextLines(text)[0]!.words.map(word => ({ ...word, confidence }));
}

describe('combineReadings', () => {
  it('prefers two readings that agree to one that is more confident', () => {
    const readings = [
      createReading('8.50', 90),
      createReading('6.50', 60),
      createReading('6.50', 60),
    ];

    expect(combineReadings(readings)).toMatchObject([{ text: '6.50' }]);
  });

  it('prefers the more confident of two readings', () => {
    expect(
      combineReadings([createReading('Tocos', 40), createReading('Tacos', 80)]),
    ).toMatchObject([{ text: 'Tacos' }]);
  });

  it('records the readings that lost', () => {
    const [word] = combineReadings([
      createReading('45', 90),
      createReading('as', 70),
    ]);

    expect(word?.otherReadings).toEqual(['as']);
  });
});
