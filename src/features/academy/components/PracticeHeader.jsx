import {StyleSheet} from 'react-native';
import {BackButton, Chip, Column, ScreenHeader, StarRating} from '../../../components';
import {getLesson, getStarCount} from '../../../engine';
import {isScoredRound} from '../../../store';
import {SIZES} from '../../../theme/tokens';
import {MODE_TITLES} from '../modes';
import {RoundClock} from './RoundClock';

function RoundStars({round, isVertical}) {
  return (
    isScoredRound(round) && (
      <Chip>
        <StarRating starCount={getStarCount(round.hintsUsed)} size={22} isVertical={isVertical} />
      </Chip>
    )
  );
}

export function PracticeHeader({round}) {
  return (
    <ScreenHeader
      title={MODE_TITLES[round.mode] ?? getLesson(round.lessonId).title}
      trailing={<RoundStars round={round} />}>
      {round.mode === 'clock' ? <RoundClock timer={round.timer} /> : null}
    </ScreenHeader>
  );
}

/** The header as a column, which leaves a short window's full height to the map. */
export function PracticeSidebar({round}) {
  return (
    <Column align="center" style={styles.sidebar}>
      <BackButton />
      <RoundStars round={round} isVertical />
      {round.mode === 'clock' && <RoundClock timer={round.timer} isVertical />}
    </Column>
  );
}

const styles = StyleSheet.create({
  sidebar: {width: SIZES.touchTarget},
});
