import {STICKER_INDEXES, getCubeErrorCode} from '../cube';
import {findMinimum, sortBy} from './arrays';
import {getCandidateConfidences, getSampleIndexes, listRotatedCandidates} from './candidates';
import {repairPieces} from './pieceRepair';

const TWIST_ERROR_CODES = ['cornerTwist', 'edgeFlip'];
const MIN_REPAIR_CONFIDENCE = 0.2;

// These bound the time spent on a scan that has both rotated faces and misread stickers.
const MAX_REPAIRABLE_PIECE_COUNT = 4;
const MAX_NEAR_FIT_COUNT = 6;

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

/** Returns the few rotated candidates that remove more invalid pieces than their rotations cost. */
function findNearFits(uprightCandidates, plainCandidate) {
  const getErrorCount = ({invalidPieceCount, rotationCost}) => invalidPieceCount + rotationCost;
  const maxErrorCount = getErrorCount(plainCandidate) - 1;
  const maxInvalidPieceCount = Math.min(maxErrorCount - 1, MAX_REPAIRABLE_PIECE_COUNT);
  const nearFits = listRotatedCandidates(uprightCandidates, maxInvalidPieceCount).filter(
    candidate => getErrorCount(candidate) <= maxErrorCount,
  );
  return sortBy(nearFits, getErrorCount).slice(0, MAX_NEAR_FIT_COUNT);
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
  const rotatedFits = findBestFits(listRotatedCandidates(uprightCandidates, 0));
  if (rotatedFits.length > 0) {
    return rotatedFits;
  }
  const plainCandidate = findMinimum(uprightCandidates, candidate => candidate.invalidPieceCount);
  const nearFits = findNearFits(uprightCandidates, plainCandidate);
  const repairs = findBestRepairs([...uprightCandidates, ...nearFits], distances);
  return repairs.length > 0 ? repairs : [plainCandidate];
}
