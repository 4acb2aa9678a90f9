/** Indexes into a vector. The x axis points toward R, y toward U and z toward F. */
export const AXES = {x: 0, y: 1, z: 2};

export function getAxisVector(axis) {
  return Object.values(AXES).map(index => (index === axis ? 1 : 0));
}

export function addVectors(...vectors) {
  return vectors.reduce((sum, vector) => sum.map((value, axis) => value + vector[axis]));
}

export function scaleVector(vector, factor) {
  return vector.map(value => value * factor);
}

export function getDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/**
 * Rotates `vector` clockwise, as seen from the positive end of `axis`.
 * `quarterTurns` may be negative or fractional.
 */
export function rotateVector(vector, axis, quarterTurns) {
  const angle = (quarterTurns * Math.PI) / 2;
  const firstAxis = (axis + 1) % 3;
  const secondAxis = (axis + 2) % 3;
  const rotated = [...vector];
  rotated[firstAxis] = vector[firstAxis] * Math.cos(angle) + vector[secondAxis] * Math.sin(angle);
  rotated[secondAxis] = vector[secondAxis] * Math.cos(angle) - vector[firstAxis] * Math.sin(angle);
  return rotated;
}
