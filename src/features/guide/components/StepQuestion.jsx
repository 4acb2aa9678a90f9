import {StyleSheet} from 'react-native';
import {AppText, Button, Panel, Row} from '../../../components';
import {SPACING} from '../../../theme/tokens';

const QUESTIONS = {
  orientation: {
    text: 'Are you holding it?',
    confirmTitle: 'Ready',
    variant: 'confirm',
    icon: 'thumbs-up',
  },
  rotation: {
    text: 'Spin all of it, with both hands',
    confirmTitle: 'Ready',
    variant: 'rotation',
    icon: 'thumbs-up',
  },
  move: {
    text: 'Did your cube match?',
    confirmTitle: 'Yes',
    fixTitle: 'Fix',
    variant: 'confirm',
    icon: 'check',
  },
  stageEnd: {
    text: 'Look what you made!',
    confirmTitle: 'Keep going',
    fixTitle: 'Fix',
    variant: 'hint',
    icon: 'play',
  },
  finalCheck: {
    text: 'Is your cube solved?',
    confirmTitle: 'Yes',
    fixTitle: 'Not yet',
    variant: 'confirm',
    icon: 'trophy',
  },
};

export function StepQuestion({phase, onFix, onConfirm}) {
  const {text, confirmTitle, fixTitle, variant, icon} = QUESTIONS[phase];
  return (
    <Panel style={styles.panel}>
      <AppText isCentered>{text}</AppText>
      <Row>
        {fixTitle && (
          <Button flex={1} title={fixTitle} icon="wrench" variant="secondary" onPress={onFix} />
        )}
        <Button flex={4} title={confirmTitle} icon={icon} variant={variant} onPress={onConfirm} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm},
});
