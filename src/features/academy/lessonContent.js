import {DEFAULT_VIEW_ANGLES} from '../../engine';

const LEFT_SIDE_LESSON_IDS = ['leftCorner', 'leftFrontCorner', 'leftEdge'];
const LEFT_VIEW_ANGLES = {...DEFAULT_VIEW_ANGLES, yawDegrees: -DEFAULT_VIEW_ANGLES.yawDegrees};

/** The narrated sentence of each lesson, by lesson id. */
export const LESSON_SENTENCES = {
  firstTurn: 'Roll the front to bring the white piece down to the cross.',
  halfTurn: 'Turn the side two times to take the white piece from top to bottom.',
  matchCenter: 'Turn the top until the colors match, then roll the piece down.',
  twoEdges: 'Match both pieces to their middles, then take them down one by one.',
  rightCorner: 'The Elevator goes up, picks up the white corner, and comes back down.',
  leftCorner: 'The Elevator works on the left side too: up, pick up, down.',
  frontCorner: 'When white looks at you, move it away, then bring it back into the Elevator.',
  leftFrontCorner: 'The Backward Elevator works on the left too: away, up, back, down.',
  rightEdge: 'The Slide takes a piece from the top down to its spot on the right.',
  leftEdge: 'The Slide works to the left too, just like in a mirror.',
  topLine: 'The Sunrise turns a yellow line into a yellow cross.',
  topAngle: 'A yellow hook becomes a cross when the Sunrise runs backward.',
  lastTurn: 'Turn the top until every side is one color.',
  cornerTwist: 'See the yellow fish on top? This trick turns the whole top yellow.',
  cornerCycle: 'The Merry-Go-Round takes the top pieces around to their homes.',
  wholeCube: 'Use your tricks one after another to solve a whole cube!',
};

/** Returns the resting view of a round. A left-side lesson shows the left face. */
export function getRestViewAngles(lessonId) {
  return LEFT_SIDE_LESSON_IDS.includes(lessonId) ? LEFT_VIEW_ANGLES : DEFAULT_VIEW_ANGLES;
}
