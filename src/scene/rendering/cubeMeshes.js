import {
  Color,
  ColorManagement,
  DoubleSide,
  Float32BufferAttribute,
  InstancedMesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
} from 'three';
import {RoundedBoxGeometry} from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';
import {ARROW_OUTLINES, FACES, STICKER_COUNT, UNSET_STICKER} from '../../engine';
import {COLORS} from '../../theme/tokens';
import {ARROW_PLANE_SIZES, MARKER_PLANE_SIZE, STICKER_PLANE_SIZE} from './planeSizes';

// Colors pass through unconverted, so stickers match the design tokens.
ColorManagement.enabled = false;

const CUBIE_COUNT = 26;
const CUBIE_RADIUS = 0.12;
const CUBIE_SEGMENT_COUNT = 2;
const CORNER_HIGHLIGHT_COLOR = '#3C3A63';
const MAX_ARROW_COUNT = 2;
const STICKER_ELEVATION = 0.006;
const MARKER_ELEVATION = 0.014;

function createMesh(geometry, material, maxCount) {
  const mesh = new InstancedMesh(geometry, material, maxCount);
  mesh.frustumCulled = false;
  return mesh;
}

function createPlaneGeometry(size, elevation) {
  return new PlaneGeometry(size, size).translate(0, 0, elevation);
}

// Lighter corners stand in for specular highlights, which a Lambert material has none of.
function createBodyMesh() {
  const geometry = new RoundedBoxGeometry(1, 1, 1, CUBIE_SEGMENT_COUNT, CUBIE_RADIUS);
  const normals = geometry.getAttribute('normal');
  const [bodyColor, highlightColor] = [
    new Color(COLORS.cubeBody),
    new Color(CORNER_HIGHLIGHT_COLOR),
  ];
  const colors = Array.from({length: normals.count}, (_, index) => {
    // 1 for the diagonal normal of a corner, and 0 on edges and sides.
    const cornerWeight =
      27 * (normals.getX(index) * normals.getY(index) * normals.getZ(index)) ** 2;
    return bodyColor.clone().lerp(highlightColor, cornerWeight).toArray();
  });
  geometry.setAttribute('color', new Float32BufferAttribute(colors.flat(), 3));
  return createMesh(geometry, new MeshLambertMaterial({vertexColors: true}), CUBIE_COUNT);
}

function createStickerMesh() {
  return createMesh(
    createPlaneGeometry(STICKER_PLANE_SIZE, STICKER_ELEVATION),
    new MeshLambertMaterial({alphaTest: 0.5}),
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
export function createMeshes() {
  return {
    body: createBodyMesh(),
    pieceMarker: createMarkerMesh(),
    destinationMarker: createMarkerMesh(),
    ...Object.fromEntries([...FACES, UNSET_STICKER].map(letter => [letter, createStickerMesh()])),
    ...Object.fromEntries(
      Object.keys(ARROW_OUTLINES).map(shape => [shape, createArrowMesh(shape)]),
    ),
  };
}
