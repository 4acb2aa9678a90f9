import {formatCount} from '../../components';
import {
  FACES,
  STICKERS_PER_FACE,
  UNSET_STICKER,
  countStickers,
  getCubeErrorCode,
} from '../../engine';

const CHECK_MARKED_DETAIL = 'Check the marked squares on your cube.';

const THINKING_MESSAGE = {
  color: 'purple',
  illustration: 'thinking',
  title: 'Let me think…',
  detail: 'Finding the way for your cube.',
};

const ERROR_MESSAGES = {
  invalidCenter: {title: 'Two middles look mixed up', detail: CHECK_MARKED_DETAIL},
  invalidPiece: {title: 'Some colors look mixed up', detail: CHECK_MARKED_DETAIL},
  duplicatePiece: {title: 'Two pieces look the same', detail: CHECK_MARKED_DETAIL},
  cornerTwist: {
    title: 'One corner looks twisted — check it!',
    parentNote:
      'If the colors match, a corner was twisted in place. Twist any one corner by a third and repaint it; if this returns, twist it once more.',
  },
  edgeFlip: {
    title: 'One edge looks flipped — check it!',
    parentNote:
      'If the colors match, an edge was put back upside down. Ease any one edge out, flip it over, and repaint it.',
  },
  parity: {
    title: 'Two pieces look swapped — check them!',
    parentNote:
      'If the colors match, two pieces were put back in each other’s spots. Ease any two edges out, swap them, and repaint them.',
  },
};

/** Returns the `{title, detail}` for stickers that are not nine of each color, or null. */
export function getCountMessage({stickers, colorScheme}) {
  if (stickers.includes(UNSET_STICKER)) {
    return {title: 'Some squares are still empty', detail: 'Each color needs 9 squares.'};
  }
  const counts = countStickers(stickers);
  const surplusFace = FACES.find(face => counts[face] > STICKERS_PER_FACE);
  return surplusFace
    ? {title: `Too many ${colorScheme[surplusFace]} squares`, detail: 'Each color needs 9 squares.'}
    : null;
}

/** Returns the `MessageCard` props for a review `status`, with a `parentNote` where one helps. */
export function getReviewMessage({status, cube, solution}) {
  switch (status) {
    case 'invalid':
      return ERROR_MESSAGES[getCubeErrorCode(cube.stickers)] ?? getCountMessage(cube);
    case 'ambiguous': {
      const colorNames = cube.scan.ambiguousFaces.map(face => cube.colorScheme[face]).join(', ');
      return {
        illustration: 'camera',
        title: 'Is this your cube?',
        detail: `If it looks different, retake these sides: ${colorNames}.`,
      };
    }
    case 'unconfirmed':
      return {
        title: 'Almost there!',
        detail: `Help me check ${formatCount(cube.scan.unconfirmedIndexes.length, 'square')}.`,
      };
    default:
      return solution ? getReadyMessage(solution, cube) : THINKING_MESSAGE;
  }
}

function getReadyMessage(solution, {scan, colorScheme}) {
  const stepCount = solution.moves.length;
  const steps =
    stepCount === 0
      ? 'Every side is one color.'
      : `We can solve it in ${formatCount(stepCount, 'step')}.`;
  const rotatedFaces = scan?.rotatedFaces ?? [];
  const rotatedSides =
    rotatedFaces.length === 1 ? `The ${colorScheme[rotatedFaces[0]]} side was` : 'Some sides were';
  return {
    color: 'green',
    illustration: 'popper',
    title: 'Your cube looks great!',
    detail: rotatedFaces.length === 0 ? steps : `${steps} ${rotatedSides} turned to fit.`,
  };
}
