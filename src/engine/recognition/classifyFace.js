import {
  REFERENCE_POINTS,
  applyExposureGain,
  convertToPoint,
  findNearestColor,
  getCentroid,
  getColorDistances,
  getExposureGain,
  mapColors,
} from './colorSpace';
import {getConfidence} from './confidence';
import {findWhiteSample} from './whiteBalance';

const ITERATION_COUNT = 3;

function labelFace({points, corrections}, means) {
  const colorNames = points.map(
    (point, cellIndex) =>
      corrections[cellIndex] ?? findNearestColor(getColorDistances(point, means)),
  );
  const gain = getExposureGain(
    points,
    colorNames.map(colorName => means[colorName]),
  );
  return {points: points.map(point => applyExposureGain(point, gain)), corrections, colorNames};
}

// The reference point counts as one sticker, so a color that has not appeared keeps a mean.
function estimateMeans(faces) {
  const points = faces.flatMap(face => face.points);
  const colorNames = faces.flatMap(face => face.colorNames);
  return mapColors(name =>
    getCentroid([
      REFERENCE_POINTS[name],
      ...points.filter((_, index) => colorNames[index] === name),
    ]),
  );
}

/**
 * Returns the provisional `{colorNames, confidences}` of nine `samples`. The samples and
 * corrections of `otherCaptures` adapt the reference colors to this cube and this light.
 */
export function classifyFace(samples, otherCaptures) {
  const captures = [{samples, corrections: {}}, ...otherCaptures];
  const whiteSample = findWhiteSample(captures.map(capture => capture.samples));
  let faces = captures.map(capture => ({
    points: capture.samples.map(sample => convertToPoint(sample, whiteSample)),
    corrections: capture.corrections,
  }));
  let means = REFERENCE_POINTS;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    faces = faces.map(face => labelFace(face, means));
    means = estimateMeans(faces);
  }
  const distances = faces[0].points.map(point => getColorDistances(point, means));
  const colorNames = distances.map(findNearestColor);
  return {
    colorNames,
    confidences: colorNames.map((name, cellIndex) => getConfidence(distances[cellIndex], name)),
  };
}
