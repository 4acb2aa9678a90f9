import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  AppText,
  Button,
  Chip,
  Confetti,
  GoalPicture,
  Illustration,
  LevelCard,
  Row,
  Screen,
  ScreenHeader,
  formatCount,
  formatDuration,
  useWindowLayout,
} from '../../../components';
import {getFollowingLesson} from '../../../engine';
import {useNarration, useSound, useTimeout} from '../../../hooks';
import {startRound} from '../../../store';
import {COLORS} from '../../../theme/tokens';
import {ResultStars} from '../components/ResultStars';

// The cheer follows the last star.
const CELEBRATION_DELAY_MS = 1500;

function BestTimeChip({timeMs}) {
  return (
    <Chip style={styles.bestTime}>
      <Illustration name="stopwatch" size={26} />
      <AppText
        variant="label"
        style={styles.bestTimeText}>{`New best time: ${formatDuration(timeMs)}`}</AppText>
    </Chip>
  );
}

export function RoundResultScreen({navigation, route}) {
  const {result, goal, scrambleLevel} = route.params;
  const {mode, lessonId, stars, points, isLevelUp, isNewBestTime} = result;
  const dispatch = useDispatch();
  const playSound = useSound();
  const {isSplit} = useWindowLayout();
  const followingLesson = lessonId && getFollowingLesson(lessonId);

  useNarration(
    `You did it! ${formatCount(stars, 'star')}.${isNewBestTime ? ' A new best time!' : ''}${isLevelUp ? ' Level up!' : ''}`,
  );
  useTimeout(() => playSound('celebration'), CELEBRATION_DELAY_MS);

  function openRound(options) {
    dispatch(startRound(options));
    navigation.replace('Practice');
  }

  const summary = (
    <View>
      <ResultStars starCount={stars} />
      <AppText variant="banner" role="heading" isCentered>
        You did it!
      </AppText>
      <AppText variant="title" color={COLORS.hint} isCentered>{`+${points} points`}</AppText>
    </View>
  );

  return (
    <Screen
      surface="scene"
      header={
        <ScreenHeader>{isNewBestTime && <BestTimeChip timeMs={result.timeMs} />}</ScreenHeader>
      }
      primary={
        <>
          {!isSplit && summary}
          <View style={styles.picture}>
            <GoalPicture goal={goal} />
          </View>
        </>
      }
      secondary={
        <>
          {isSplit && summary}
          <LevelCard isLevelUp={isLevelUp} />
          <Row>
            <Button
              flex={1}
              title="Again"
              icon="rotate-right"
              variant="secondary"
              onPress={() => openRound({mode, lessonId, scrambleLevel})}
            />
            <Button
              flex={3}
              title="Next"
              icon="play"
              variant="confirm"
              onPress={
                followingLesson
                  ? () => openRound({mode, lessonId: followingLesson.id})
                  : navigation.goBack
              }
            />
          </Row>
        </>
      }
      backgroundEffect={<Confetti />}
    />
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1, marginHorizontal: '12%'},
  bestTime: {alignSelf: 'center', maxWidth: '100%'},
  bestTimeText: {flexShrink: 1},
});
