export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Tiles are identified by their index in the bank, because two can show the same word. */
export function toggleTile(placedIds: number[], tileId: number): number[] {
  return placedIds.includes(tileId) ? removeTile(placedIds, tileId) : [...placedIds, tileId];
}

export function removeTile(placedIds: number[], tileId: number): number[] {
  return placedIds.filter((placedId) => placedId !== tileId);
}

/** Puts the tile at `index` among the other placed tiles. */
export function moveTile(placedIds: number[], tileId: number, index: number): number[] {
  const otherIds = removeTile(placedIds, tileId);
  return [...otherIds.slice(0, index), tileId, ...otherIds.slice(index)];
}

/** Returns the index at which a tile dropped at `point` goes among wrapped rows of tiles. */
export function getDropIndex(tileRects: Rect[], point: Point): number {
  const rowDistances = tileRects.map((rect) => Math.abs(rect.y + rect.height / 2 - point.y));
  const nearestRow = tileRects[rowDistances.indexOf(Math.min(...rowDistances))];
  if (!nearestRow || point.y > Math.max(...tileRects.map((rect) => rect.y + rect.height * 1.25))) {
    return tileRects.length;
  }
  return tileRects.filter((rect) =>
    Math.abs(rect.y - nearestRow.y) < 1 ? rect.x + rect.width / 2 < point.x : rect.y < nearestRow.y
  ).length;
}

/** Finds bank indexes for `words`, using each tile once. It restores a stored answer. */
export function findTileIds(bank: string[], words: string[]): number[] {
  const tileIds: number[] = [];
  for (const word of words) {
    tileIds.push(bank.findIndex((text, tileId) => text === word && !tileIds.includes(tileId)));
  }
  return tileIds;
}
