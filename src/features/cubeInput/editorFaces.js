/** The order in which the editor's arrows go through the faces. */
const EDITOR_FACES = ['F', 'R', 'B', 'L', 'U', 'D'];

export const FIRST_EDITOR_FACE = EDITOR_FACES[0];

/** `offset` is 1 for the next face and -1 for the previous one. */
export function getAdjacentEditorFace(face, offset) {
  return EDITOR_FACES.at((EDITOR_FACES.indexOf(face) + offset) % EDITOR_FACES.length);
}
