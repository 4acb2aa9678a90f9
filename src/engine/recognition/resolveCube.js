import {FACES, STICKER_INDEXES, getCubeErrorCode, getFaceByColor, getFaceStickers} from '../cube';
import {findMinimum, sortBy} from './arrays';
import {
  createUprightCandidate,
  getCandidateConfidences,
  getSampleIndexes,
  listRotatedCandidates,
} from './candidates';
import {listCenterNamings} from './centers';
import {assignOuterColors} from './colorModel';
import {applyCorrections} from './corrections';
import {repairPieces} from './pieceRepair';

const TWIST_ERROR_CODES = ['cornerTwist', 'edgeFlip'];
const MIN_REPAIR_CONFIDENCE = 0.2;
const MAX_ROTATED_REPAIR_COUNT = 6;

// In units of rotation cost: a twisted piece is less likely than none, and likelier than one more
// rotated face that happens to give a legal cube.
const TWIST_COST = 0.5;

/** Returns Infinity unless a physical cube, possibly with a twisted piece, can look like this. */
function getFitCost({stickers, rotationCost, invalidPieceCount}) {
  const errorCode = invalidPieceCount > 0 ? 'invalidPiece' : getCubeErrorCode(stickers);
  if (errorCode === null) {
    return rotationCost;
  }
  return TWIST_ERROR_CODES.includes(errorCode) ? rotationCost + TWIST_COST : Infinity;
}

function findBestFits(candidates) {
  const costs = candidates.map(getFitCost);
  const minCost = Math.min(...costs);
  return minCost === Infinity ? [] : candidates.filter((_, index) => costs[index] === minCost);
}

function repairCandidate(candidate, distances) {
  const sampleIndexes = getSampleIndexes(candidate);
  const {stickers, cost} = repairPieces(
    (index, face) => distances[sampleIndexes[index]][candidate.layout.colorScheme[face]] ** 2,
  );
  const repairedIndexes = STICKER_INDEXES.filter(
    index => stickers[index] !== candidate.stickers[index],
  );
  return {...candidate, stickers, invalidPieceCount: 0, repairedIndexes, repairCost: cost};
}

function findBestRepairs(candidates, distances) {
  const repairs = candidates.map(candidate => repairCandidate(candidate, distances));
  const minCost = Math.min(...repairs.map(({repairCost}) => repairCost));
  return findBestFits(
    repairs.filter(
      repair =>
        repair.repairCost <= minCost + 0.1 &&
        Math.min(...getCandidateConfidences(repair, distances)) >= MIN_REPAIR_CONFIDENCE,
    ),
  );
}

/** Returns the equally good candidates of the first stage that has any. */
function selectCandidates(uprightCandidates, distances) {
  const uprightFits = findBestFits(uprightCandidates);
  if (uprightFits.length > 0) {
    return uprightFits;
  }
  const rotatedCandidates = uprightCandidates
    .flatMap(listRotatedCandidates)
    .filter(({rotationCost}) => rotationCost > 0);
  const rotatedFits = findBestFits(rotatedCandidates);
  if (rotatedFits.length > 0) {
    return rotatedFits;
  }
  const nearFits = sortBy(rotatedCandidates, candidate => candidate.invalidPieceCount);
  const repairs = findBestRepairs(
    [...uprightCandidates, ...nearFits.slice(0, MAX_ROTATED_REPAIR_COUNT)],
    distances,
  );
  if (repairs.length > 0) {
    return repairs;
  }
  return [findMinimum(uprightCandidates, candidate => candidate.invalidPieceCount)];
}

function findAmbiguousFaces(candidates) {
  return FACES.filter(
    face => new Set(candidates.map(({stickers}) => getFaceStickers(stickers, face))).size > 1,
  );
}

/**
 * Builds the likeliest cube from 54 samples. `measuredDistances` and `corrections` (color names)
 * are by sample index; `listLayouts(centerColors)` returns the layouts to try, preferred first.
 */
export function resolveCube({measuredDistances, corrections, listLayouts}) {
  const distances = applyCorrections(measuredDistances, corrections);
  const outerColors = assignOuterColors(distances);
  const uprightCandidates = listCenterNamings(distances)
    .flatMap(centerColors => listLayouts(centerColors))
    .map(layout => createUprightCandidate(layout, outerColors));
  const candidates = selectCandidates(uprightCandidates, distances);
  const ambiguousFaces = findAmbiguousFaces(candidates);
  // Upright fits differ only by layout. Capture order, the last, is right if the arrows were followed.
  const isLayoutAmbiguous = ambiguousFaces.length > 0 && candidates[0].rotationCost === 0;
  const candidate = isLayoutAmbiguous ? candidates.at(-1) : candidates[0];
  const {colorScheme} = candidate.layout;
  const sampleIndexes = getSampleIndexes(candidate);
  const stickers = sampleIndexes
    .map(sampleIndex => getFaceByColor(colorScheme, corrections[sampleIndex]))
    .map((correctedFace, index) => correctedFace ?? candidate.stickers[index])
    .join('');
  return {
    stickers,
    colorScheme,
    confidences: getCandidateConfidences({...candidate, stickers}, distances),
    unconfirmedIndexes: candidate.repairedIndexes ?? [],
    rotatedFaces: FACES.filter((_, index) => candidate.faceTurns[index] !== 0),
    ambiguousFaces,
    sampleIndexes,
  };
}
