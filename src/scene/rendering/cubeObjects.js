import {
  AmbientLight,
  ColorManagement,
  DirectionalLight,
  DoubleSide,
  Group,
  InstancedMesh,
  MathUtils,
  Matrix4,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PerspectiveCamera,
  PlaneGeometry,
  Scene,
  Vector3,
} from 'three';
import {RoundedBoxGeometry} from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';
import {
  ARROW_OUTLINES,
  CAMERA_DISTANCE,
  FACES,
  FIELD_OF_VIEW_DEGREES,
  STICKER_COUNT,
  STICKER_GEOMETRY,
  STICKER_INDEXES,
  UNSET_STICKER,
  getArrows,
  getAxisVector,
  getPieceStickerIndexes,
  getStickerPlane,
} from '../../engine';
import {COLORS} from '../../theme/tokens';
import {getVisibleArrowMove} from '../animation/sceneController';
import {ARROW_PLANE_SIZES, MARKER_PLANE_SIZE, STICKER_PLANE_SIZE} from './planeSizes';

// Colors pass through unconverted, so stickers match the design tokens.
ColorManagement.enabled = false;

const CUBIE_RADIUS = 0.12;
const CUBIE_SEGMENT_COUNT = 3;
const MAX_ARROW_COUNT = 2;

// Android has a 16-bit depth buffer, so the clipping planes enclose only the cube.
const CLIPPING_DISTANCE = 4;
const STICKER_ELEVATION = 0.006;
const MARKER_ELEVATION = 0.014;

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

function createMesh(geometry, material, maxCount) {
  const mesh = new InstancedMesh(geometry, material, maxCount);
  mesh.frustumCulled = false;
  return mesh;
}

function createPlaneGeometry(size, elevation) {
  return new PlaneGeometry(size, size).translate(0, 0, elevation);
}

function createStickerMesh() {
  return createMesh(
    createPlaneGeometry(STICKER_PLANE_SIZE, STICKER_ELEVATION),
    new MeshLambertMaterial(),
    STICKER_COUNT,
  );
}

function createMarkerMesh() {
  const material = new MeshBasicMaterial({transparent: true, depthWrite: false});
  return createMesh(
    createPlaneGeometry(MARKER_PLANE_SIZE, MARKER_ELEVATION),
    material,
    STICKER_COUNT,
  );
}

// Arrows stay in place above the turning layer, and a mirrored arrow shows its back side.
function createArrowMesh(shape) {
  const material = new MeshBasicMaterial({
    transparent: true,
    depthTest: false,
    side: DoubleSide,
    forceSinglePass: true,
  });
  const mesh = createMesh(
    createPlaneGeometry(ARROW_PLANE_SIZES[shape], 0),
    material,
    MAX_ARROW_COUNT,
  );
  mesh.renderOrder = 1;
  return mesh;
}

/** Returns the meshes by name: 'body', each sticker letter, each marker and each arrow shape. */
function createMeshes() {
  const bodyGeometry = new RoundedBoxGeometry(1, 1, 1, CUBIE_SEGMENT_COUNT, CUBIE_RADIUS);
  return {
    body: createMesh(
      bodyGeometry,
      new MeshLambertMaterial({color: COLORS.cubeBody}),
      CUBIES.length,
    ),
    pieceMarker: createMarkerMesh(),
    destinationMarker: createMarkerMesh(),
    ...Object.fromEntries([...FACES, UNSET_STICKER].map(letter => [letter, createStickerMesh()])),
    ...Object.fromEntries(
      Object.keys(ARROW_OUTLINES).map(shape => [shape, createArrowMesh(shape)]),
    ),
  };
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
