// The sides of the textured planes, in cubie sides. A texture covers its plane exactly.
export const STICKER_PLANE_SIZE = 0.87;
export const MARKER_PLANE_SIZE = 1.08;
export const ARROW_PLANE_SIZES = {straight: 2.5, curved: 2.8, orbit: 5};
