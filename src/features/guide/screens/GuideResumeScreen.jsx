import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Button,
  CubeChoiceGrid,
  CubePicture,
  OrientationChips,
  Screen,
  ScreenHeader,
  ScrollColumn,
  useWindowLayout,
} from '../../../components';
import {getGuideOrientation, getViewStickers} from '../../../engine';
import {useDoubleTapGuard, useNarration} from '../../../hooks';
import {
  BLANK_STICKERS,
  getGuideProgress,
  getStepMoveIndex,
  getStickersAtIndex,
  resumeGuide,
  selectGuide,
} from '../../../store';
import {StageProgress} from '../components/StageProgress';
import {useGuideFix} from '../hooks/useGuideFix';

const QUESTION = 'Which one looks like yours?';

/** First shows how to hold the cube, then asks whether the stored step's move was made. */
export function GuideResumeScreen({navigation}) {
  const dispatch = useDispatch();
  const guardTap = useDoubleTapGuard();
  const openFix = useGuideFix();
  const {isSplit} = useWindowLayout();
  const guide = useSelector(selectGuide);
  const [isChoosing, setIsChoosing] = useState(false);
  const {solution, colorScheme} = guide;
  const moveIndex = Math.max(0, getStepMoveIndex(guide));
  const orientation = getGuideOrientation(solution.moves[moveIndex].frontFace);
  const frontColor = colorScheme[orientation.frontFace];

  useNarration(
    isChoosing
      ? QUESTION
      : `Welcome back! Hold ${frontColor} toward you, with ${colorScheme.U} on top.`,
  );

  function createChoice(label, isMoveMade) {
    return {
      label,
      viewStickers: getViewStickers(
        getStickersAtIndex(solution, isMoveMade ? moveIndex + 1 : moveIndex),
        orientation,
      ),
      onPress: guardTap(() => {
        dispatch(resumeGuide({moveIndex, isMoveMade}));
        navigation.replace('Guide');
      }),
    };
  }

  const instruction = (
    <>
      <StageProgress progress={getGuideProgress(guide)} colorScheme={colorScheme} />
      <AppText variant="headline" isCentered>
        {isChoosing ? QUESTION : 'Hold your cube like this'}
      </AppText>
    </>
  );

  return (
    <Screen
      surface="scene"
      header={<ScreenHeader title="Welcome back!" />}
      primary={
        <>
          {!isSplit && instruction}
          {isChoosing ? (
            <CubeChoiceGrid
              choices={[
                createChoice('Before the turn', false),
                createChoice('After the turn', true),
              ]}
              colorScheme={colorScheme}
            />
          ) : (
            <CubePicture
              viewStickers={getViewStickers(BLANK_STICKERS, orientation)}
              colorScheme={colorScheme}
            />
          )}
        </>
      }
      secondary={
        <ScrollColumn justify="center">
          {isSplit && instruction}
          <OrientationChips frontColor={frontColor} topColor={colorScheme.U} />
          {isChoosing ? (
            <Button
              title="Neither one"
              icon="wrench"
              variant="secondary"
              onPress={guardTap(() => openFix('Editor'))}
            />
          ) : (
            <>
              <Button
                title="Continue"
                icon="play"
                variant="confirm"
                onPress={guardTap(() => setIsChoosing(true))}
              />
              <Button
                title="New cube"
                icon="plus"
                variant="secondary"
                onPress={() => navigation.navigate('InputChoice')}
              />
            </>
          )}
        </ScrollColumn>
      }
    />
  );
}
