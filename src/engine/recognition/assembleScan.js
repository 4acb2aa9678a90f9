import {STICKER_INDEXES, isValidCube} from '../cube';
import {sortBy} from './arrays';
import {measureColorDistances} from './colorModel';
import {LOW_CONFIDENCE_THRESHOLD} from './confidence';
import {listCorrections} from './corrections';
import {getSampleSource, listLayouts} from './layouts';
import {resolveCube} from './resolveCube';
import {SCAN_STEPS} from './scanSteps';

// With nine stickers per color, misreadings come in pairs; this covers two pairs.
const INVALID_CUBE_FLAG_COUNT = 4;

function findLeastConfidentIndexes(confidences) {
  return sortBy(STICKER_INDEXES, index => confidences[index]).slice(0, INVALID_CUBE_FLAG_COUNT);
}

function findFlaggedIndexes({stickers, colorScheme, confidences}, reviewedColors) {
  const suspectIndexes = isValidCube(stickers) ? [] : findLeastConfidentIndexes(confidences);
  return STICKER_INDEXES.filter(
    index =>
      confidences[index] < LOW_CONFIDENCE_THRESHOLD ||
      colorScheme[stickers[index]] !== reviewedColors[index] ||
      suspectIndexes.includes(index),
  );
}

/**
 * Builds the cube from six captures `{samples, colorNames, corrections}` in capture order. Returns
 * `{stickers, colorScheme, confidences, flaggedIndexes, unconfirmedIndexes, rotatedFaces,
 * ambiguousFaces, sources}`; docs/recognition.md describes each field. `stickers` may be invalid.
 */
export function assembleScan(captures) {
  const captureCount = captures.filter(Boolean).length;
  if (captureCount !== SCAN_STEPS.length) {
    throw new Error(`captures holds ${captureCount} captures; expected ${SCAN_STEPS.length}`);
  }
  const corrections = listCorrections(captures);
  const provisionalColors = captures.flatMap(({colorNames}) => colorNames);
  const {sampleIndexes, ...cube} = resolveCube({
    measuredDistances: measureColorDistances(captures.flatMap(({samples}) => samples)),
    corrections,
    listLayouts,
  });
  const reviewedColors = sampleIndexes.map(index => corrections[index] ?? provisionalColors[index]);
  return {
    ...cube,
    flaggedIndexes: findFlaggedIndexes(cube, reviewedColors),
    sources: sampleIndexes.map(getSampleSource),
  };
}
