import {
  AmbientLight,
  DirectionalLight,
  Group,
  MathUtils,
  Matrix4,
  PerspectiveCamera,
  Scene,
  Vector3,
} from 'three';
import {
  CAMERA_DISTANCE,
  FIELD_OF_VIEW_DEGREES,
  STICKER_GEOMETRY,
  STICKER_INDEXES,
  getArrows,
  getAxisVector,
  getPieceStickerIndexes,
  getStickerPlane,
} from '../../engine';
import {COLORS} from '../../theme/tokens';
import {getVisibleArrowMove} from '../animation/sceneController';
import {createMeshes} from './cubeMeshes';

// Android has a 16-bit depth buffer, so the clipping planes enclose only the cube.
const CLIPPING_DISTANCE = 4;

const AXIS_VECTORS = [0, 1, 2].map(axis => new Vector3(...getAxisVector(axis)));

const CUBIES = STICKER_INDEXES.filter(index => getPieceStickerIndexes(index)[0] === index).map(
  index => {
    const {position} = STICKER_GEOMETRY[index];
    return {position, matrix: new Matrix4().makeTranslation(...position)};
  },
);

const STICKERS = STICKER_GEOMETRY.map(({position}, index) => ({
  position,
  matrix: createPlaneMatrix(getStickerPlane(index)),
}));

function createPlaneMatrix({center, xAxis, yAxis}) {
  const x = new Vector3(...xAxis);
  const y = new Vector3(...yAxis);
  return new Matrix4().makeBasis(x, y, x.clone().cross(y)).setPosition(...center);
}

// Lambert shading divides by π. The shares keep white above 90% on all three visible faces.
function createLights() {
  const keyLight = new DirectionalLight(COLORS.white, 0.26 * Math.PI);
  keyLight.position.set(0.1, 0.42, 1);
  return [new AmbientLight(COLORS.white, 0.84 * Math.PI), keyLight];
}

/** Creates the three.js objects of the cube. It needs no GL context. */
export function createCubeObjects() {
  const meshes = createMeshes();
  const meshList = Object.values(meshes);
  const cube = new Group().add(...meshList);
  const threeScene = new Scene().add(cube, ...createLights());
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEGREES,
    1,
    CAMERA_DISTANCE - CLIPPING_DISTANCE,
    CAMERA_DISTANCE + CLIPPING_DISTANCE,
  );
  camera.position.z = CAMERA_DISTANCE;
  const layerMatrix = new Matrix4();
  const instanceMatrix = new Matrix4();

  function addInstance(mesh, matrix) {
    mesh.setMatrixAt(mesh.count, matrix);
    mesh.count += 1;
  }

  function addInstances(frame) {
    const {viewStickers, viewAngles, rotation, markedIndexes, destinationIndexes} = frame;
    const arrowMove = getVisibleArrowMove(frame);
    const isMoving = part =>
      rotation !== null && rotation.layers.includes(part.position[rotation.axis]);
    const getMatrix = part =>
      isMoving(part) ? instanceMatrix.multiplyMatrices(layerMatrix, part.matrix) : part.matrix;
    const arrows = arrowMove ? getArrows(arrowMove, viewAngles) : [];

    CUBIES.forEach(cubie => addInstance(meshes.body, getMatrix(cubie)));
    STICKERS.forEach((sticker, index) =>
      addInstance(meshes[viewStickers[index]], getMatrix(sticker)),
    );
    markedIndexes.forEach(index => addInstance(meshes.pieceMarker, getMatrix(STICKERS[index])));
    // A destination is a fixed slot, so it is hidden while a layer turns through it.
    destinationIndexes
      .filter(index => !isMoving(STICKERS[index]))
      .forEach(index => addInstance(meshes.destinationMarker, STICKERS[index].matrix));
    arrows.forEach(({shape, plane}) => addInstance(meshes[shape], createPlaneMatrix(plane)));
  }

  function applyFrame(frame) {
    const {rotation, viewAngles} = frame;
    cube.rotation.set(
      MathUtils.degToRad(viewAngles.pitchDegrees),
      MathUtils.degToRad(-viewAngles.yawDegrees),
      0,
    );
    if (rotation) {
      layerMatrix.makeRotationAxis(
        AXIS_VECTORS[rotation.axis],
        (-rotation.quarterTurns * Math.PI) / 2,
      );
    }
    for (const mesh of meshList) {
      mesh.count = 0;
    }
    addInstances(frame);
    for (const mesh of meshList) {
      mesh.visible = mesh.count > 0;
      mesh.instanceMatrix.needsUpdate = true;
    }
  }

  return {threeScene, camera, meshes, applyFrame};
}
