import {SOLVED_STICKERS, STAGES, STAGE_VIEW_ANGLES, maskStickersForGoal} from '../../engine';
import {CubePicture} from './CubePicture';

const GOAL_STICKERS = Object.fromEntries(
  STAGES.map(goal => [goal, maskStickersForGoal(SOLVED_STICKERS, goal)]),
);

/** A `CubePicture` of what `goal` achieves, from the side that shows it best. */
export function GoalPicture({goal, ...pictureProps}) {
  return (
    <CubePicture
      viewStickers={GOAL_STICKERS[goal]}
      viewAngles={STAGE_VIEW_ANGLES[goal]}
      {...pictureProps}
    />
  );
}
