import {StyleSheet, View} from 'react-native';
import {CubePicture} from '../../../components';
import {maskStickersForGoal} from '../../../engine';
import {SPACING} from '../../../theme/tokens';
import {getRestViewAngles} from '../lessonContent';
import {MoveIcon} from './MoveIcon';

const MAX_STRIP_MOVE_COUNT = 8;

/** The lesson's start state, with the stickers that its goal does not need unset. */
export function LessonPicture({lesson, ...pictureProps}) {
  const viewStickers = maskStickersForGoal(lesson.startState, lesson.goal);
  return (
    <CubePicture
      viewStickers={viewStickers}
      viewAngles={getRestViewAngles(lesson.id)}
      {...pictureProps}
    />
  );
}

/** One picture per swipe of a short lesson's solution: a formula without notation. */
export function LessonMoveStrip({lesson}) {
  if (lesson.parMoves > MAX_STRIP_MOVE_COUNT) {
    return null;
  }
  const moves = lesson.solutionMoves.flatMap(({face, turns}) =>
    Array(Math.abs(turns)).fill({face, turns: Math.sign(turns)}),
  );
  return (
    <View style={styles.strip}>
      {moves.map((move, index) => (
        <MoveIcon key={index} move={move} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md},
});
