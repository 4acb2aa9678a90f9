// A distance table holds the move count that solves each arrangement of some pieces. The pieces
// form two groups: the arrangement of one selects the row, and that of the other the column. A move
// changes the row and the column independently, so its transition tables stay small.
import {STICKER_COUNT, invertMoves} from '../cube';
import {HOME_LOCATIONS, getDestinations, moveLocations} from './locations';

export const UNKNOWN_DISTANCE = 255;

function getArrangementKey(arrangement) {
  return arrangement.reduce((key, location) => key * STICKER_COUNT + location, 0);
}

/** Numbers every arrangement of `pieceIndexes` that `sequences` reach; the solved one is 0. */
function createPieceGroup(pieceIndexes, sequences) {
  const destinationTables = sequences.map(getDestinations);
  const arrangements = [pieceIndexes.map(pieceIndex => HOME_LOCATIONS[pieceIndex])];
  const indexByKey = new Map([[getArrangementKey(arrangements[0]), 0]]);
  for (let index = 0; index < arrangements.length; index++) {
    for (const destinations of destinationTables) {
      const arrangement = moveLocations(arrangements[index], destinations);
      const key = getArrangementKey(arrangement);
      if (!indexByKey.has(key)) {
        indexByKey.set(key, arrangements.length);
        arrangements.push(arrangement);
      }
    }
  }
  return {pieceIndexes, arrangements, indexByKey};
}

function getArrangementIndex(group, arrangement) {
  return group.indexByKey.get(getArrangementKey(arrangement));
}

/** Returns a table that knows only the solved state, with a cell for all that `sequences` reach. */
export function createDistanceTable(rowPieceIndexes, columnPieceIndexes, sequences) {
  const groups = [rowPieceIndexes, columnPieceIndexes].map(pieceIndexes =>
    createPieceGroup(pieceIndexes, sequences),
  );
  const [rowCount, columnCount] = groups.map(group => group.arrangements.length);
  const distances = new Uint8Array(rowCount * columnCount).fill(UNKNOWN_DISTANCE);
  distances[0] = 0;
  return {groups, columnCount, distances};
}

/** Returns the `[row, column]` of the cube whose pieces are at `locations`. */
export function getCell(table, locations) {
  return table.groups.map(group =>
    getArrangementIndex(
      group,
      group.pieceIndexes.map(pieceIndex => locations[pieceIndex]),
    ),
  );
}

export function getDistance(table, row, column) {
  return table.distances[row * table.columnCount + column];
}

/** Returns `{nextRows, nextColumns}`: the row and column to which `moves` lead from each one. */
export function createTransitions(table, moves) {
  const destinations = getDestinations(moves);
  const [nextRows, nextColumns] = table.groups.map(group =>
    group.arrangements.map(arrangement =>
      getArrangementIndex(group, moveLocations(arrangement, destinations)),
    ),
  );
  return {nextRows, nextColumns};
}

function listCellIndexes({distances}, distance) {
  const cellIndexes = [];
  let cellIndex = distances.indexOf(distance);
  while (cellIndex !== -1) {
    cellIndexes.push(cellIndex);
    cellIndex = distances.indexOf(distance, cellIndex + 1);
  }
  return cellIndexes;
}

function fillNeighborCells({distances, columnCount}, cellIndexes, transitions, distance) {
  const {nextRows, nextColumns} = transitions;
  for (let index = 0; index < cellIndexes.length; index++) {
    const column = cellIndexes[index] % columnCount;
    const row = (cellIndexes[index] - column) / columnCount;
    const neighborIndex = nextRows[row] * columnCount + nextColumns[column];
    if (distances[neighborIndex] === UNKNOWN_DISTANCE) {
      distances[neighborIndex] = distance;
    }
  }
}

/**
 * Fills each unknown cell from which `sequences` lead to a known one, nearest first, up to
 * `maxDistance` moves from solved. Known cells keep their distance.
 */
export function fillDistanceTable(table, sequences, maxDistance) {
  const inverseTransitions = sequences.map(moves => createTransitions(table, invertMoves(moves)));
  const cellIndexesByDistance = [];
  for (let distance = 1; distance <= maxDistance; distance++) {
    cellIndexesByDistance.push(listCellIndexes(table, distance - 1));
    sequences.forEach((moves, sequenceIndex) => {
      const cellIndexes = cellIndexesByDistance[distance - moves.length] ?? [];
      fillNeighborCells(table, cellIndexes, inverseTransitions[sequenceIndex], distance);
    });
  }
}
