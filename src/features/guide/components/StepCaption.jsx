import {StyleSheet} from 'react-native';
import {AppText, Chip, Illustration, Row, isHalfTurn, useWindowLayout} from '../../../components';
import {COLORS, SPACING} from '../../../theme/tokens';

const PHASE_ILLUSTRATIONS = {rotation: 'openHands', stageEnd: 'popper'};
const MIN_HEIGHT = 40;

export function StepCaption({caption, phase, viewMove}) {
  const {scale} = useWindowLayout();
  return (
    <Row justify="center" style={[styles.row, {minHeight: MIN_HEIGHT * scale}]}>
      {PHASE_ILLUSTRATIONS[phase] && <Illustration name={PHASE_ILLUSTRATIONS[phase]} size={36} />}
      <AppText variant="headline" role="heading" aria-level={2} isCentered style={styles.caption}>
        {caption}
      </AppText>
      {viewMove && isHalfTurn(viewMove) && (
        <Chip color={COLORS.hint}>
          <AppText variant="label" color={COLORS.text}>
            2 times
          </AppText>
        </Chip>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.sm},
  caption: {flexShrink: 1},
});
