// A placement brings one piece home without disturbing a placed one. It consists of insertions: an
// optional top-layer turn followed by an algorithm that exchanges the content of one slot.
import {CORNER_SLOTS, EDGE_SLOTS, STAGES} from '../cube';
import {listAlgorithmSequences} from './algorithms';
import {measureMoves} from './beamSearch';
import {FRONT_FACES} from './frontFaces';
import {
  HOME_LOCATIONS,
  getDestinations,
  getSlotStage,
  listStagePieceIndexes,
  moveLocations,
} from './locations';
import {TOP_LAYER_SEQUENCES, convertViewMoves} from './solution';

function listInsertions(stage, targetStickerIndex) {
  const viewSequences = listAlgorithmSequences(stage).flatMap(algorithmMoves =>
    [[], ...TOP_LAYER_SEQUENCES].map(setupMoves =>
      [...setupMoves, ...algorithmMoves].map(move => ({...move, stage, targetStickerIndex})),
    ),
  );
  return FRONT_FACES.flatMap(frontFace =>
    viewSequences.map(viewMoves => {
      const moves = convertViewMoves(viewMoves, frontFace);
      return {moves, destinations: getDestinations(moves)};
    }),
  );
}

/** Returns every list of the fewest `insertions` that leads from `location` to `homeLocation`. */
function findInsertionChains(location, homeLocation, insertions) {
  const stage = getSlotStage(homeLocation);
  let paths = [{location, chain: []}];
  while (!paths.some(path => path.location === homeLocation)) {
    paths = paths.flatMap(path => {
      // Only the slot that holds the piece and its home slot are known to hold no placed piece.
      const slotLocation = getSlotStage(path.location) === stage ? path.location : homeLocation;
      return insertions
        .filter(({destinations}) => destinations[slotLocation] !== slotLocation)
        .map(insertion => ({
          location: insertion.destinations[path.location],
          chain: [...path.chain, insertion],
        }));
    });
  }
  return paths.filter(path => path.location === homeLocation).map(path => path.chain);
}

function createPlacement(chain) {
  const moves = chain.flatMap(insertion => insertion.moves);
  const destinations = chain.map(insertion => insertion.destinations).reduce(moveLocations);
  return {moves, destinations, ...measureMoves(moves, FRONT_FACES)};
}

function createPlacements(location, homeLocation, insertions) {
  if (location === homeLocation) {
    return [];
  }
  return findInsertionChains(location, homeLocation, insertions)
    .map(createPlacement)
    .sort((a, b) => a.cost - b.cost);
}

/** Returns where the piece of `homeLocation` can be once the stages before its own are complete. */
function listPossibleLocations(homeLocation) {
  const openStages = STAGES.slice(STAGES.indexOf(getSlotStage(homeLocation)));
  return [CORNER_SLOTS.flat(), EDGE_SLOTS.flat()]
    .find(locations => locations.includes(homeLocation))
    .filter(location => openStages.includes(getSlotStage(location)));
}

/**
 * Returns `{pieceIndex, placementsByLocation}` for each piece of `stage`. A placement is
 * `{moves, destinations, cost, frontFaces}`; the cheapest is first, and the home location has none.
 */
export function createPlacementTable(stage) {
  return listStagePieceIndexes(stage).map(pieceIndex => {
    const homeLocation = HOME_LOCATIONS[pieceIndex];
    const insertions = listInsertions(stage, homeLocation);
    const placementsByLocation = [];
    for (const location of listPossibleLocations(homeLocation)) {
      placementsByLocation[location] = createPlacements(location, homeLocation, insertions);
    }
    return {pieceIndex, placementsByLocation};
  });
}

/** Returns every way to place one more piece of `placementTable`. */
export function listAllPlacements(placementTable, locations) {
  return placementTable.flatMap(
    ({pieceIndex, placementsByLocation}) => placementsByLocation[locations[pieceIndex]],
  );
}
