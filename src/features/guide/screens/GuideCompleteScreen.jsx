import {useEffect} from 'react';
import {
  AppText,
  Button,
  Column,
  Confetti,
  Illustration,
  Screen,
  useWindowLayout,
} from '../../../components';
import {DEFAULT_VIEW_ANGLES} from '../../../engine';
import {useNarration, useSound} from '../../../hooks';
import {CubeCanvas, SceneViewport, createTiltSegment, useSceneController} from '../../../scene';

const MESSAGE_MARGIN_SHARE = 0.06;

const FULL_ROTATION = {
  ...createTiltSegment(
    {...DEFAULT_VIEW_ANGLES, yawDegrees: DEFAULT_VIEW_ANGLES.yawDegrees - 360},
    DEFAULT_VIEW_ANGLES,
  ),
  durationMs: 2800,
};

export function GuideCompleteScreen({navigation, route}) {
  const {colorScheme, wasAlreadySolved} = route.params;
  const {contentHeight} = useWindowLayout();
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

      primary={
        <SceneViewport label="A solved cube">
          <CubeCanvas scene={scene} colorScheme={colorScheme} />
        </SceneViewport>
      }
      secondary={
        <>
          <Column align="center" style={{marginBottom: contentHeight * MESSAGE_MARGIN_SHARE}}>
            <Illustration name={wasAlreadySolved ? 'popper' : 'trophy'} size={88} />
            <AppText variant="banner" role="heading" isCentered maxFontSizeMultiplier={1}>
              {title}
            </AppText>
            <AppText isSecondary isCentered>
              {message}
            </AppText>
          </Column>
          <Button title="Home" icon="house" variant="confirm" onPress={navigation.popToTop} />
        </>
      }
      backgroundEffect={<Confetti />}
    />
  );
}
