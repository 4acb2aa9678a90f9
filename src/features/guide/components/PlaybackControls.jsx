import {StyleSheet} from 'react-native';
import {
  IconButton,
  Illustration,
  Row,
  SpringPressable,
  useSurface,
  useWindowLayout,
} from '../../../components';
import {MAX_GUIDE_SPEED, MIN_GUIDE_SPEED} from '../../../store';
import {RADIUS, SIZES} from '../../../theme/tokens';

const PLAYBACK_SPEEDS = [MIN_GUIDE_SPEED, 1, MAX_GUIDE_SPEED];

function getSpeedAppearance(playbackSpeed) {
  if (playbackSpeed === 1) {
    return {name: 'medium', illustrations: ['turtle', 'rabbit'], size: 24};
  }
  return playbackSpeed < 1
    ? {name: 'slow', illustrations: ['turtle'], size: 38}
    : {name: 'fast', illustrations: ['rabbit'], size: 38};
}

function PlaybackSpeedButton({playbackSpeed, onChange}) {
  const {scale} = useWindowLayout();
  const {buttons} = useSurface();
  const {name, illustrations, size} = getSpeedAppearance(playbackSpeed);
  const nextSpeed = PLAYBACK_SPEEDS.find(speed => speed > playbackSpeed) ?? MIN_GUIDE_SPEED;
  const diameter = Math.max(SIZES.touchTarget, SIZES.iconButton * scale);
  return (
    <SpringPressable
      label={`Pace: ${name}`}
      onPress={() => onChange(nextSpeed)}
      style={[
        styles.speedButton,
        {width: diameter, height: diameter, backgroundColor: buttons.tonal.fill},
      ]}>
      {illustrations.map(illustration => (
        <Illustration key={illustration} name={illustration} size={size} />
      ))}
    </SpringPressable>
  );
}

export function PlaybackControls({
  isPlaying,
  canRevert,
  canAdvance,
  playbackSpeed,
  onRevert,
  onTogglePlaying,
  onAdvance,
  onReplay,
  onChangeSpeed,
}) {
  return (
    <Row justify="space-between" style={styles.controls}>
      <PlaybackSpeedButton playbackSpeed={playbackSpeed} onChange={onChangeSpeed} />
      <IconButton
        icon="backward-step"
        label="Step back"
        size={60}
        isDisabled={!canRevert}
        onPress={onRevert}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="white"
        size={68}
        isDisabled={!canAdvance}
        onPress={onTogglePlaying}
      />
      <IconButton
        icon="forward-step"
        label="Step forward"
        size={60}
        isDisabled={!canAdvance}
        onPress={onAdvance}
      />
      <IconButton icon="rotate-right" label="Show again" onPress={onReplay} />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 0},
  speedButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
