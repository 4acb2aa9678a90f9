import {measureColorDistances} from './colorModel';
import {findNearestColor} from './colorSpace';
import {getConfidence} from './confidence';
import {listCorrections} from './corrections';

/**
 * Returns the provisional `{colorNames, confidences}` of nine `samples`. The samples and
 * corrections of `otherCaptures` adapt the color means to this cube and this light.
 */
export function classifyFace(samples, otherCaptures) {
  const allSamples = [...otherCaptures.flatMap(capture => capture.samples), ...samples];
  const allDistances = measureColorDistances(allSamples, listCorrections(otherCaptures));
  const distances = allDistances.slice(-samples.length);
  const colorNames = distances.map(findNearestColor);
  return {
    colorNames,
    confidences: colorNames.map((name, cellIndex) => getConfidence(distances[cellIndex], name)),
  };
}
