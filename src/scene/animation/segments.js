// A segment is `{durationMs, isMotion, getChanges}`. `getChanges(progress)` returns the fields of the
// frame at `progress` from 0 to 1.
import {applyMove, getLayerRotation, getMovePermutation} from '../../engine';
import {MOTION} from '../../theme/tokens';

const ARROW_LEAD_MS = 550;
const HALF_TURN_PAUSE_MS = 250;
const TILT_DURATION_MS = 700;

function easeOut(progress) {
  return 1 - (1 - progress) ** 3;
}

function easeInOut(progress) {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

function interpolateValue(from, to, fraction) {
  return from + (to - from) * fraction;
}

export function getTotalDurationMs(segments) {
  return segments.reduce((sum, {durationMs}) => sum + durationMs, 0);
}

/** Returns the frame fields that `segments` leave behind. */
export function getFinalChanges(segments) {
  return Object.assign({}, ...segments.map(segment => segment.getChanges(1)));
}

export function scaleSegmentSpeed(segments, playbackSpeed) {
  return segments.map(segment => ({...segment, durationMs: segment.durationMs / playbackSpeed}));
}

export function createStaticSegment(changes, durationMs = 0) {
  return {durationMs, isMotion: false, getChanges: () => changes};
}

export function createTiltSegment(from, to) {
  return {
    durationMs: TILT_DURATION_MS,
    isMotion: true,
    getChanges: progress => ({
      viewAngles: {
        yawDegrees: interpolateValue(from.yawDegrees, to.yawDegrees, easeInOut(progress)),
        pitchDegrees: interpolateValue(from.pitchDegrees, to.pitchDegrees, easeInOut(progress)),
      },
    }),
  };
}

/** Eases the layers from the angle of `rotation` to rest. */
export function createSnapSegment(rotation) {
  return {
    durationMs: MOTION.snapDurationMs,
    isMotion: true,
    getChanges(progress) {
      const quarterTurns = rotation.quarterTurns * (1 - easeOut(progress));
      return {rotation: progress < 1 ? {...rotation, quarterTurns} : null};
    },
  };
}

/** Returns `viewStickers` and `markedIndexes` after `viewMove`; marks follow their stickers. */
export function applyMoveToFrame({viewStickers, markedIndexes}, viewMove) {
  const sourceIndexes = getMovePermutation(viewMove);
  return {
    viewStickers: applyMove(viewStickers, viewMove),
    markedIndexes: markedIndexes.map(index => sourceIndexes.indexOf(index)),
  };
}

function createQuarterTurnSegment(startFrame, viewMove) {
  const rotation = getLayerRotation(viewMove);
  const endChanges = {...applyMoveToFrame(startFrame, viewMove), rotation: null};
  return {
    durationMs: MOTION.guideTurnDurationMs,
    isMotion: true,
    getChanges: progress =>
      progress < 1
        ? {rotation: {...rotation, quarterTurns: rotation.quarterTurns * easeInOut(progress)}}
        : endChanges,
  };
}

/**
 * Shows the arrow of `viewMove`, then turns from `startFrame`'s `viewStickers` and `markedIndexes`.
 * A half turn (`turns` of 2 or -2) plays as two quarter turns. The arrow stays.
 */
export function createMoveSegments(startFrame, viewMove) {
  const quarterMove = {face: viewMove.face, turns: Math.sign(viewMove.turns)};
  const firstTurn = createQuarterTurnSegment(startFrame, quarterMove);
  const segments = [
    createStaticSegment({...startFrame, arrowMove: quarterMove}, ARROW_LEAD_MS),
    firstTurn,
  ];
  if (viewMove.turns === quarterMove.turns) {
    return segments;
  }
  const secondTurn = createQuarterTurnSegment(firstTurn.getChanges(1), quarterMove);
  return [...segments, createStaticSegment({}, HALF_TURN_PAUSE_MS), secondTurn];
}
