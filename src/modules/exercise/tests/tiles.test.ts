import { findTileIds, getDropIndex, moveTile, toggleTile } from '../logic/tiles';

const TWO_ROWS = [
  { x: 0, y: 0, width: 80, height: 48 },
  { x: 90, y: 0, width: 80, height: 48 },
  { x: 0, y: 56, width: 80, height: 48 },
];

test('toggling a tile ten times leaves the placed tiles as they were', () => {
  let placedIds = [1, 2];
  for (let count = 0; count < 10; count += 1) placedIds = toggleTile(placedIds, 0);
  expect(placedIds).toEqual([1, 2]);
});

test('moving a placed tile reorders it', () => {
  expect(moveTile([4, 7], 7, 0)).toEqual([7, 4]);
});

test('two tiles with the same word restore to different ids', () => {
  expect(findTileIds(['yavaş', 'yürü', 'yavaş'], ['yavaş', 'yavaş', 'yürü'])).toEqual([0, 2, 1]);
});

test.each([
  ['before the first tile', { x: 10, y: 24 }, 0],
  ['above the first row', { x: 10, y: -60 }, 0],
  ['between two tiles', { x: 85, y: 30 }, 1],
  ['at the start of the second row', { x: 5, y: 80 }, 2],
  ['after the last tile', { x: 200, y: 80 }, 3],
  ['below every row', { x: 5, y: 150 }, 3],
])('a drop %s gets its index', (_, point, expectedIndex) => {
  expect(getDropIndex(TWO_ROWS, point)).toBe(expectedIndex);
});
