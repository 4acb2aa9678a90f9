import {
  FACE_FRAMES,
  addVectors,
  getAxisVector,
  getCrossProduct,
  getLayerRotation,
  isCubeRotation,
  scaleVector,
} from '../cube';
import {CUBE_HALF_SIZE, getCameraDirection, getVisibleFaces} from './camera';

const ARC_SEGMENT_COUNT = 24;

/** Polygons of `[x, y]` points. Each arrow points along +x where it crosses the y axis. */
export const ARROW_OUTLINES = {
  straight: [
    [-1.1, 0.11],
    [0.56, 0.11],
    [0.56, 0.31],
    [1.14, 0],
    [0.56, -0.31],
    [0.56, -0.11],
    [-1.1, -0.11],
  ],
  curved: createArcOutline({radius: 1, halfWidth: 0.11, halfAngle: 1.95, headAngle: 0.55}),
  orbit: createArcOutline({
    radius: 3.2,
    apexY: 1.35,
    halfWidth: 0.17,
    halfAngle: 0.76,
    headAngle: 0.26,
  }),
};

function createArcOutline({radius, apexY = radius, halfWidth, halfAngle, headAngle}) {
  const headHalfWidth = halfWidth * 2.7;
  const neckAngle = halfAngle - headAngle;
  const getPoint = (angle, offset) => [
    (radius + offset) * Math.sin(angle),
    (radius + offset) * Math.cos(angle) + apexY - radius,
  ];
  const shaftAngles = Array.from(
    {length: ARC_SEGMENT_COUNT + 1},
    (_, index) => -halfAngle + ((neckAngle + halfAngle) * index) / ARC_SEGMENT_COUNT,
  );
  return [
    ...shaftAngles.map(angle => getPoint(angle, halfWidth)),
    getPoint(neckAngle, headHalfWidth),
    getPoint(halfAngle, 0),
    getPoint(neckAngle, -headHalfWidth),
    ...shaftAngles.map(angle => getPoint(angle, -halfWidth)).reverse(),
  ];
}

/** Returns the unit direction in which the point at `radial` travels during `rotation`. */
export function getTravelDirection(radial, {axis, quarterTurns}) {
  const tangent = getCrossProduct(radial, getAxisVector(axis));
  return scaleVector(tangent, Math.sign(quarterTurns) / Math.hypot(...tangent));
}

// The arrow faces the camera, and bends as a ring around the rotation's axis would appear to.
function getOrbitArrow(rotation, viewAngles) {
  const cameraDirection = getCameraDirection(viewAngles);
  const xAxis = getTravelDirection(cameraDirection, rotation);
  const bendSign = Math.sign(rotation.quarterTurns * cameraDirection[rotation.axis]);
  const yAxis = scaleVector(getCrossProduct(cameraDirection, xAxis), bendSign);
  return {shape: 'orbit', plane: {center: [0, 0, 0], xAxis, yAxis}};
}

function getFrontArrow(rotation) {
  const {normal, up} = FACE_FRAMES.F;
  const center = scaleVector(normal, CUBE_HALF_SIZE);
  return {shape: 'curved', plane: {center, xAxis: getTravelDirection(up, rotation), yAxis: up}};
}

function getSideArrow(rotation, normal) {
  const layerOffset = scaleVector(getAxisVector(rotation.axis), rotation.layers[0]);
  const center = addVectors(scaleVector(normal, CUBE_HALF_SIZE), layerOffset);
  const xAxis = getTravelDirection(normal, rotation);
  return {shape: 'straight', plane: {center, xAxis, yAxis: getCrossProduct(normal, xAxis)}};
}

/** Returns the arrows that show `viewMove`, as `{shape, plane}`; `shape` keys `ARROW_OUTLINES`. */
export function getArrows(viewMove, viewAngles) {
  const rotation = getLayerRotation(viewMove);
  if (isCubeRotation(viewMove)) {
    return [getOrbitArrow(rotation, viewAngles)];
  }
  const sideArrows = getVisibleFaces(viewAngles)
    .map(face => FACE_FRAMES[face].normal)
    .filter(normal => normal[rotation.axis] === 0)
    .map(normal => getSideArrow(rotation, normal));
  return viewMove.face === 'F' ? [getFrontArrow(rotation), ...sideArrows] : sideArrows;
}
