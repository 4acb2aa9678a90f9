import {getMoveCaption} from '../../../components';
import {
  CUBE_ROTATION_MOVES,
  FACE_MOVES,
  SLICE_MOVES,
  STANDARD_COLOR_SCHEME,
  formatMove,
  getArrows,
  getColorNames,
  getFaceStickers,
  getViewMove,
  getViewStickers,
  parseMove,
  projectPlanePoint,
} from '../../../engine';
import {CubeCanvas, CubeShadow, SceneViewport} from '../../../scene';
import {getRestViewAngles} from '../lessonContent';
import {GestureCue} from './GestureCue';

const DEFAULT_CUE_MOVE = parseMove("U'");
const CUE_PLANE_POINTS = [
  [-1, 0],
  [1, 0],
];

const SCREEN_READER_ACTIONS = [...FACE_MOVES, ...SLICE_MOVES, ...CUBE_ROTATION_MOVES]
  .filter(({turns}) => turns !== 2)
  .map(move => ({name: formatMove(move), label: getMoveCaption(move)}));

// A child copies the hand, so it shows a move that helps where one is known.
function getCuePoints({plan, orientation, lessonId}) {
  const viewAngles = getRestViewAngles(lessonId);
  const nextMove = plan?.moves[0];
  const viewMove = nextMove ? getViewMove(nextMove, orientation) : DEFAULT_CUE_MOVE;
  const {plane} = getArrows(viewMove, viewAngles).findLast(({shape}) => shape === 'straight');
  return CUE_PLANE_POINTS.map(point => projectPlanePoint(plane, point, viewAngles));
}

export function PracticeCube({round, controller, hintSentence, showsCue}) {
  const frontStickers = getFaceStickers(getViewStickers(round.stickers, round.orientation), 'F');
  const frontColors = getColorNames(frontStickers, STANDARD_COLOR_SCHEME).join(', ');
  return (
    <SceneViewport
      label={`Cube. Front: ${frontColors}.${hintSentence ? ` Hint: ${hintSentence}` : ''}`}
      touchTracker={controller.cubeTracker}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={event =>
        controller.turnLayer(parseMove(event.nativeEvent.actionName))
      }>
      <CubeShadow />
      <CubeCanvas scene={controller.scene} />
      {showsCue && <GestureCue gestureName="cubeSwipe" points={getCuePoints(round)} />}
    </SceneViewport>
  );
}
