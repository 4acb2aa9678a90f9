import {StyleSheet, View} from 'react-native';
import {AppText, Button, GoalPicture, Icon, Sheet, SheetBody} from '../../../components';
import {useNarration} from '../../../hooks';
import {COLORS, RADIUS, SPACING} from '../../../theme/tokens';
import {LESSON_SENTENCES} from '../lessonContent';
import {LessonMoveStrip, LessonPicture} from './LessonPictures';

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
          <Button flex={1} title="Try it" icon="play" variant="confirm" onPress={onClose} />
        </>
      }>
      <SheetBody
        picture={
          <View style={styles.pictures}>
            <LessonPicture lesson={lesson} size={96} label="The cube now" />
            <Icon name="arrow-right" size={28} color={COLORS.primary} />
            <GoalPicture goal={lesson.goal} label="The goal" />
          </View>
        }>
        <AppText variant="label" isCentered>
          {sentence}
        </AppText>
        <LessonMoveStrip lesson={lesson} />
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
