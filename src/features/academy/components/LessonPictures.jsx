import {StyleSheet, View} from 'react-native';
import {CubePicture, getMoveCaption} from '../../../components';
import {applyMoves, maskStickersForGoal} from '../../../engine';
import {getRestViewAngles} from '../lessonContent';

const MAX_STRIP_MOVE_COUNT = 8;

/** The lesson's cube after `appliedMoves`, with the stickers that its goal does not need unset. */
export function LessonPicture({lesson, appliedMoves = [], ...pictureProps}) {
  const viewStickers = applyMoves(
    maskStickersForGoal(lesson.startState, lesson.goal),
    appliedMoves,
  );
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
        <LessonPicture
          key={index}
          lesson={lesson}
          appliedMoves={moves.slice(0, index)}
          arrowMove={move}
          label={getMoveCaption(move)}
          size={76}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
