import {Fragment, startTransition, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AppText,
  GoalPicture,
  IconDisc,
  Row,
  SectionTitle,
  StarRating,
  Tile,
  formatCount,
  getStageTitle,
} from '../../../components';
import {LESSONS, STAGES, STANDARD_COLOR_SCHEME} from '../../../engine';
import {selectProgress} from '../../../store';
import {SPACING} from '../../../theme/tokens';
import {LessonPicture} from './LessonPictures';

function LessonCard({lesson, starCount, isNext, onPress}) {
  return (
    <Tile
      label={`${lesson.title}, ${formatCount(starCount, 'star')}${isNext ? ', next lesson' : ''}`}
      color={isNext ? 'purple' : 'neutral'}
      onPress={onPress}
      contentStyle={styles.card}>
      <LessonPicture lesson={lesson} size={72} />
      <View style={styles.text}>
        <AppText variant="title">{lesson.title}</AppText>
        <StarRating starCount={starCount} />
      </View>
      {isNext && <IconDisc name="play" variant="primary" size={52} />}
    </Tile>
  );
}

/** All lessons, grouped by goal. The first one without stars is marked as the next. */
export function LessonList({onOpenLesson}) {
  const lessonStars = useSelector(state => selectProgress(state).lessonStars);
  const nextLesson = LESSONS.find(({id}) => !lessonStars[id]);
  const [groupCount, setGroupCount] = useState(1);

  // Themed cube pictures are costly, so the groups below the first are added one render at a time.
  useEffect(() => {
    if (groupCount < STAGES.length) {
      startTransition(() => setGroupCount(groupCount + 1));
    }
  }, [groupCount]);

  return STAGES.slice(0, groupCount).map(goal => (
    <Fragment key={goal}>
      <Row style={styles.groupHeader}>
        <GoalPicture goal={goal} size={36} />
        <SectionTitle title={getStageTitle(goal, STANDARD_COLOR_SCHEME)} />
      </Row>
      {LESSONS.filter(lesson => lesson.goal === goal).map(lesson => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          starCount={lessonStars[lesson.id] ?? 0}
          isNext={lesson === nextLesson}
          onPress={() => onOpenLesson(lesson.id)}
        />
      ))}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  groupHeader: {gap: SPACING.sm},
  card: {flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs},
  text: {flex: 1},
});
