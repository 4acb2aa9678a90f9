import {FACES, getFaceByColor, getFaceStickers} from '../cube';
import {assignOuterColors} from './assignment';
import {createUprightCandidate, getCandidateConfidences, getSampleIndexes} from './candidates';
import {selectCandidates} from './candidateSelection';
import {listCenterNamings} from './centers';
import {applyCorrections} from './corrections';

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
