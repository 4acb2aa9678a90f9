import {capitalizeText, getMoveCaption, getMoveSentence, getStageTitle} from '../../components';
import {getStepViewMove} from './stepAnimation';

const STAGE_PRAISE = {
  cross: 'Great start!',
  firstLayer: 'Wonderful!',
  secondLayer: 'You are doing so well!',
  topCross: 'Almost there!',
};

/** Returns the `{caption, narration}` of `step`, the result of `selectGuideStep`. */
export function getStepText(step, colorScheme) {
  const {caption, narration} = getPhaseText(step, colorScheme);
  if (!step.skippedStep) {
    return {caption, narration};
  }
  const prefix = `${getMoveSentence(getStepViewMove(step.skippedStep))} Then:`;
  return {caption: `${prefix} ${caption}`, narration: `${prefix} ${narration}`};
}

function getPhaseText(step, colorScheme) {
  const viewMove = getStepViewMove(step);
  const frontSentence = `${capitalizeText(colorScheme[step.orientation.frontFace])} looks at you.`;
  switch (step.phase) {
    case 'orientation':
      return {
        caption: 'Hold your cube like this',
        narration: `Hold your cube with ${colorScheme.U} on top. ${frontSentence}`,
      };
    case 'rotation':
      return {
        caption: getMoveCaption(viewMove),
        narration: `${getMoveSentence(viewMove)} ${frontSentence}`,
      };
    case 'move':
      return {caption: getMoveCaption(viewMove), narration: getMoveSentence(viewMove)};
    case 'stageEnd': {
      const caption = `${getStageTitle(step.completedStage, colorScheme)} done!`;
      return {caption, narration: `${caption} ${STAGE_PRAISE[step.completedStage]}`};
    }
    default:
      return {
        caption: 'All turns done!',
        narration: 'All turns done! Is your cube solved?',
      };
  }
}
