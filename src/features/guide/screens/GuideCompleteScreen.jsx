import {useEffect} from 'react';
import {AppText, Button, Column, Confetti, Illustration, Screen} from '../../../components';
import {DEFAULT_VIEW_ANGLES} from '../../../engine';
import {useNarration, useSound} from '../../../hooks';
import {CubeCanvas, SceneViewport, createTiltSegment, useSceneController} from '../../../scene';

const FULL_ROTATION = {
  ...createTiltSegment(
    {...DEFAULT_VIEW_ANGLES, yawDegrees: DEFAULT_VIEW_ANGLES.yawDegrees - 360},
    DEFAULT_VIEW_ANGLES,
  ),
  durationMs: 2800,
};

export function GuideCompleteScreen({navigation, route}) {
  const {colorScheme, wasAlreadySolved} = route.params;
  const scene = useSceneController();
  const playSound = useSound();
  const title = wasAlreadySolved ? 'Already solved!' : 'You solved it!';
  const message = wasAlreadySolved
    ? 'Mix it up and come back any time.'
    : 'Every side is one color. Go show someone!';
  useNarration(`${title} ${message}`);

  useEffect(() => {
    scene.playSegments([FULL_ROTATION]);
    playSound('celebration');
  }, [playSound, scene]);

  return (
    <Screen
      surface="scene"
      stackedFlex={[1.25, 1]}
      primary={
        <SceneViewport label="A solved cube">
          <CubeCanvas scene={scene} colorScheme={colorScheme} />
        </SceneViewport>
      }
      secondary={
        <>
          <Column flex={1} align="center" justify="center">
            <Illustration name={wasAlreadySolved ? 'popper' : 'trophy'} size={88} />
            <AppText variant="banner" role="heading" isCentered maxFontSizeMultiplier={1}>
              {title}
            </AppText>
            <AppText isSecondary isCentered>
              {message}
            </AppText>
          </Column>
          <Button title="Home" icon="home" variant="confirm" onPress={navigation.popToTop} />
        </>
      }>
      <Confetti />
    </Screen>
  );
}
