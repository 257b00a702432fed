import { findNearestPosition } from './sheetPositions';

test.each([
  ['a slow, short drag', 240, 0, 'half'],
  ['a slow, long drag up', 100, 0, 'expanded'],
  ['a slow, long drag down', 500, 0, 'collapsed'],
  ['a short flick up', 280, -1500, 'expanded'],
  ['a short flick down', 320, 1500, 'collapsed'],
])('snaps the sheet after %s', (_title, offset, velocity, expected) => {
  const offsets = { expanded: 0, half: 300, collapsed: 600 };

  expect(findNearestPosition(offsets, offset, velocity)).toBe(expected);
});
