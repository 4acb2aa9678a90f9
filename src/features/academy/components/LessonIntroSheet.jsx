import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  CubePicture,
  GoalPicture,
  Icon,
  Sheet,
  SheetBody,
} from '../../../components';
import {maskStickersForGoal} from '../../../engine';
import {useNarration} from '../../../hooks';
import {COLORS, RADIUS, SPACING} from '../../../theme/tokens';
import {LESSON_SENTENCES, getRestViewAngles} from '../lessonContent';

export function LessonStartPicture({lesson, ...pictureProps}) {
  return (
    <CubePicture
      viewStickers={maskStickersForGoal(lesson.startState, lesson.goal)}
      viewAngles={getRestViewAngles(lesson.id)}
      {...pictureProps}
    />
  );
}

export function LessonIntroSheet({lesson, onDemonstrate, onClose}) {
  const sentence = LESSON_SENTENCES[lesson.id];
  useNarration(sentence);
  return (
    <Sheet
      title={lesson.title}
      onClose={onClose}
      actions={
        <>
          <Button flex={1} title="Show me" icon="eye" variant="hint" onPress={onDemonstrate} />
          <Button flex={1} title="My turn" icon="play" variant="confirm" onPress={onClose} />
        </>
      }>
      <SheetBody
        picture={
          <View style={styles.pictures}>
            <LessonStartPicture lesson={lesson} size={96} label="The cube now" />
            <Icon name="arrow-forward" size={28} color={COLORS.primary} />
            <GoalPicture goal={lesson.goal} label="The goal" />
          </View>
        }>
        <AppText variant="label" isCentered>
          {sentence}
        </AppText>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pictures: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.primaryTint,
  },
});
