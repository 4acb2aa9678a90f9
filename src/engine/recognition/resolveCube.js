import {
  FACES,
  SOLVED_STICKERS,
  STICKER_INDEXES,
  getFaceByColor,
  getFaceStickers,
  isCenterIndex,
  isValidCube,
} from '../cube';
import {assignOuterColors} from './assignment';
import {createUprightCandidate, getCandidateConfidences, getSampleIndexes} from './candidates';
import {selectCandidates} from './candidateSelection';
import {listCenterNamings} from './centers';
import {applyCorrections} from './corrections';

function getFaceColorKey({layout, stickers}, face) {
  return [...getFaceStickers(stickers, face)].map(sticker => layout.colorScheme[sticker]).join();
}

/** Returns the faces whose colors differ among equally good `candidates`. */
function findAmbiguousFaces(candidates) {
  const [{stickers}] = candidates;
  // A solved cube fits every color scheme, and without a guide a wrong scheme misleads nobody.
  const needsGuide = stickers !== SOLVED_STICKERS && isValidCube(stickers);
  if (!needsGuide && candidates.every(candidate => candidate.stickers === stickers)) {
    return [];
  }
  return FACES.filter(
    face => new Set(candidates.map(candidate => getFaceColorKey(candidate, face))).size > 1,
  );
}

/** A cube in another color scheme can be scanned only by the arrows, so that reading wins a tie. */
function breakTie(candidates) {
  const followsArrows = ({layout, rotationCost}) => layout.isCaptureOrder && rotationCost === 0;
  return candidates.find(followsArrows) ?? candidates[0];
}

/**
 * Returns the uncorrected stickers that differ from the reading without corrections. Confirming one
 * of two repaired stickers forces the other by the color count, and that one still needs a check.
 */
function findForcedIndexes(candidate, measuredDistances, corrections) {
  const {layout, stickers} = candidate;
  const sampleIndexes = getSampleIndexes(candidate);
  const measuredColors = assignOuterColors(measuredDistances);
  return STICKER_INDEXES.filter(
    index =>
      !isCenterIndex(index) &&
      !corrections[sampleIndexes[index]] &&
      measuredColors[sampleIndexes[index]] !== layout.colorScheme[stickers[index]],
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
  const candidate = ambiguousFaces.length > 0 ? breakTie(candidates) : candidates[0];
  const {colorScheme} = candidate.layout;
  const sampleIndexes = getSampleIndexes(candidate);
  // Corrections win even where they break the count of nine per color.
  const stickers = sampleIndexes
    .map(sampleIndex => getFaceByColor(colorScheme, corrections[sampleIndex]))
    .map((correctedFace, index) => correctedFace ?? candidate.stickers[index])
    .join('');
  const changedIndexes = [
    ...(candidate.repairedIndexes ?? []),
    ...(isValidCube(stickers) ? findForcedIndexes(candidate, measuredDistances, corrections) : []),
  ];
  return {
    stickers,
    colorScheme,
    confidences: getCandidateConfidences({...candidate, stickers}, distances),
    unconfirmedIndexes: STICKER_INDEXES.filter(index => changedIndexes.includes(index)),
    rotatedFaces: FACES.filter((_, index) => candidate.faceTurns[index] !== 0),
    ambiguousFaces,
    sampleIndexes,
  };
}
