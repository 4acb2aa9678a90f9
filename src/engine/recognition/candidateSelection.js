import {STICKER_INDEXES, getCubeErrorCode} from '../cube';
import {findMinimum, sortBy} from './arrays';
import {getCandidateConfidences, getSampleIndexes, listRotatedCandidates} from './candidates';
import {repairPieces} from './pieceRepair';

const TWIST_ERROR_CODES = ['cornerTwist', 'edgeFlip'];
const MIN_REPAIR_CONFIDENCE = 0.2;
const MAX_ROTATED_REPAIR_COUNT = 6;

// Repairs whose summed squared distances differ by less than this fit the samples equally well.
const REPAIR_COST_TOLERANCE = 0.2;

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
  const maxCost = Math.min(...repairs.map(({repairCost}) => repairCost)) + REPAIR_COST_TOLERANCE;
  const isPlausible = repair =>
    repair.repairCost <= maxCost &&
    Math.min(...getCandidateConfidences(repair, distances)) >= MIN_REPAIR_CONFIDENCE;
  return findBestFits(repairs.filter(isPlausible));
}

/** Returns the few `rotatedCandidates` whose rotations remove more errors than they cost. */
function findNearFits(rotatedCandidates, plainCandidate) {
  const getErrorCount = ({invalidPieceCount, rotationCost}) => invalidPieceCount + rotationCost;
  const improvements = rotatedCandidates.filter(
    candidate => getErrorCount(candidate) < getErrorCount(plainCandidate),
  );
  return sortBy(improvements, getErrorCount).slice(0, MAX_ROTATED_REPAIR_COUNT);
}

/**
 * Returns the equally good candidates of the first stage that has any: the colors as read, then
 * with faces rotated, then with whole pieces repaired, and last the invalid plain reading.
 */
export function selectCandidates(uprightCandidates, distances) {
  const uprightFits = findBestFits(uprightCandidates);
  if (uprightFits.length > 0) {
    return uprightFits;
  }
  const rotatedCandidates = uprightCandidates.flatMap(listRotatedCandidates);
  const rotatedFits = findBestFits(rotatedCandidates);
  if (rotatedFits.length > 0) {
    return rotatedFits;
  }
  const plainCandidate = findMinimum(uprightCandidates, candidate => candidate.invalidPieceCount);
  const nearFits = findNearFits(rotatedCandidates, plainCandidate);
  const repairs = findBestRepairs([...uprightCandidates, ...nearFits], distances);
  return repairs.length > 0 ? repairs : [plainCandidate];
}
