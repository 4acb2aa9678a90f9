import {mapColors} from './colorSpace';

// Far beyond any measured distance, but finite, so that ten corrections to one color still solve.
const EXCLUDED_DISTANCE = 100;

/** Returns the corrected color name, or undefined, for each sample of `captures`. */
export function listCorrections(captures) {
  return captures.flatMap(({samples, corrections}) =>
    samples.map((_, cellIndex) => corrections[cellIndex]),
  );
}

/** Returns `distances` with each sample in `corrections` (sample index to color name) pinned. */
export function applyCorrections(distances, corrections) {
  return distances.map((measured, index) =>
    corrections[index]
      ? mapColors(colorName => (colorName === corrections[index] ? 0 : EXCLUDED_DISTANCE))
      : measured,
  );
}
