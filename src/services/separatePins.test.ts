import { separatePins, type Point } from './separatePins';

const PIN_SIZE = 30;

function getMinDistance(points: Point[]): number {
  const distances = points.flatMap((first, index) =>
    points
      .slice(index + 1)
      .map(second => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  return Math.min(...distances);
}

test('does not move pins that do not overlap', () => {
  const pins = [
    { x: 0, y: 0 },
    { x: PIN_SIZE, y: 0 },
  ];

  expect(separatePins(pins, PIN_SIZE)).toEqual(pins);
});

test('separates 50 pins at one position', () => {
  const pins = Array.from({ length: 50 }, () => ({ x: 10, y: 10 }));

  expect(getMinDistance(separatePins(pins, PIN_SIZE))).toBeGreaterThanOrEqual(
    PIN_SIZE,
  );
});

test('moves pins at a corner of the bounds inward', () => {
  const pins = [
    { x: 300, y: 100 },
    ...Array.from({ length: 6 }, () => ({ x: 0, y: 0 })),
  ];

  const coordinates = separatePins(pins, PIN_SIZE).flatMap(pin => [
    pin.x,
    pin.y,
  ]);

  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(-PIN_SIZE / 2);
});
