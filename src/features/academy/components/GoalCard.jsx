import {StyleSheet, View} from 'react-native';
import {
  AppText,
  GoalPicture,
  SpringPressable,
  formatCount,
  useWindowLayout,
} from '../../../components';
import {getLesson} from '../../../engine';
import {isScoredRound} from '../../../store';
import {COLORS, RADIUS, SPACING} from '../../../theme/tokens';

function getGoalText(round) {
  if (round.lessonId) {
    return `Try it in ${getLesson(round.lessonId).parMoves}`;
  }
  return isScoredRound(round) ? 'Make this' : 'Try any turn';
}

/** The round's goal and move count. With `onPress` it is a button. */
export function GoalCard({round, onPress}) {
  const {isShort} = useWindowLayout();
  const goalText = getGoalText(round);
  const moveCountText = formatCount(round.moveHistory.length, 'turn');
  return (
    <SpringPressable
      label={`Goal: ${goalText}. ${moveCountText} so far.`}
      role={onPress ? 'button' : 'img'}
      isDisabled={!onPress}
      disabledOpacity={1}
      onPress={onPress}
      style={[styles.card, isShort && styles.shortCard]}>
      <GoalPicture goal={round.setup.goal} />
      <View style={isShort && styles.shortText}>
        <AppText variant="caption" isSecondary isCentered>
          {goalText}
        </AppText>
        <AppText variant="label" isCentered>
          {moveCountText}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.sceneOverlay,
  },
  shortCard: {flexDirection: 'row', padding: SPACING.sm},
  shortText: {flex: 1.15},
});
