// A candidate is one way to build a cube from the samples: `{layout, stickers, faceTurns,
// rotationCost, invalidPieceCount}`. A repair adds `repairedIndexes`.
import {FACES, SOLVED_STICKERS, getFaceByColor} from '../cube';
import {getConfidence} from './confidence';
import {countInvalidPieces, getRotatedIndexes, searchRotations} from './rotationSearch';

/** Returns the candidate with no face rotated. `outerColors` has one entry per sample. */
export function createUprightCandidate(layout, outerColors) {
  const stickers = layout.sampleIndexes
    .map(sampleIndex => outerColors[sampleIndex])
    .map((colorName, index) =>
      colorName ? getFaceByColor(layout.colorScheme, colorName) : SOLVED_STICKERS[index],
    )
    .join('');
  return {
    layout,
    stickers,
    faceTurns: FACES.map(() => 0),
    rotationCost: 0,
    invalidPieceCount: countInvalidPieces(stickers),
  };
}

export function listRotatedCandidates(uprightCandidates, maxInvalidPieceCount) {
  return uprightCandidates.flatMap(({layout, stickers}) =>
    searchRotations(stickers, maxInvalidPieceCount).map(rotation => ({layout, ...rotation})),
  );
}

/** Returns, for each sticker index, the index of the sample that shows it. */
export function getSampleIndexes({layout, faceTurns}) {
  return getRotatedIndexes(faceTurns).map(index => layout.sampleIndexes[index]);
}

export function getCandidateConfidences(candidate, distances) {
  const {layout, stickers} = candidate;
  return getSampleIndexes(candidate).map((sampleIndex, index) =>
    getConfidence(distances[sampleIndex], layout.colorScheme[stickers[index]]),
  );
}
