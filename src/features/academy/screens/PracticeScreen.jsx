import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Column, ConfirmSheet, Screen, useWindowLayout} from '../../../components';
import {SOLVED_STICKERS, getLesson} from '../../../engine';
import {selectRound} from '../../../store';
import {GoalCard} from '../components/GoalCard';
import {LessonIntroSheet} from '../components/LessonIntroSheet';
import {MapCard} from '../components/MapCard';
import {MapPanel} from '../components/MapPanel';
import {PracticeControls} from '../components/PracticeControls';
import {PracticeCube} from '../components/PracticeCube';
import {PracticeHeader, PracticeSidebar} from '../components/PracticeHeader';
import {ScrambleSheet} from '../components/ScrambleSheet';
import {useHint} from '../hooks/useHint';
import {usePracticeController} from '../hooks/usePracticeController';
import {useRoundLifecycle} from '../hooks/useRoundLifecycle';

export function PracticeScreen() {
  const {isShort} = useWindowLayout();
  const round = useSelector(selectRound);
  const {controller, isPresenting} = usePracticeController(round);
  const hint = useHint(round, controller);
  const lifecycle = useRoundLifecycle(round, controller);

  const [sheetName, setSheetName] = useState(round.lessonId ? 'lessonIntro' : null);
  const showsCue = !sheetName && !isPresenting && !hint.sentence && !round.result;

  function closeSheetAndRun(runAction) {
    setSheetName(null);
    runAction();
  }

  function restartFreePlay(scrambleLevel) {
    closeSheetAndRun(() =>
      lifecycle.requestExit(() => controller.replaceRound({mode: 'free', scrambleLevel})),
    );
  }

  const undoTool = {
    label: 'Undo',
    icon: 'rotate-left',
    isDisabled: round.moveHistory.length === 0,
    onPress: controller.undoMove,
  };
  const modeTools = {
    lesson: [{label: 'Show me', icon: 'eye', onPress: controller.demonstrateLesson}],
    free: [
      {label: 'Reset', icon: 'cube', onPress: () => restartFreePlay('none')},
      {label: 'Scramble', icon: 'dice', onPress: () => setSheetName('scramble')},
    ],
  };

  const sheets = {
    lessonIntro: (
      <LessonIntroSheet
        lesson={getLesson(round.lessonId)}
        onDemonstrate={() => closeSheetAndRun(controller.demonstrateLesson)}
        onClose={() => closeSheetAndRun(controller.showGoal)}
      />
    ),
    scramble: <ScrambleSheet onChoose={restartFreePlay} onClose={() => setSheetName(null)} />,
    confirmExit: (
      <ConfirmSheet
        illustration="star"
        title="Leave this round?"
        message="Finish it to get your stars."
        confirm={{title: 'Leave', icon: 'door-open', onPress: lifecycle.confirmExit}}
        cancel={{title: 'Stay', icon: 'play', onPress: lifecycle.cancelExit}}
      />
    ),
  };

  return (
    <Screen
      defersPanes
      surface="scene"
      stackedFlex={[0, 1]}
      sideBySideFlex={[0, 1]}
      header={!isShort && <PracticeHeader round={round} />}
      primary={
        <Column style={[styles.pane, isShort && styles.shortPane]}>
          {isShort && <PracticeSidebar round={round} />}
          <MapPanel
            isOpen={round.isMapOpen}
            goalCard={
              <GoalCard
                round={round}
                onPress={round.lessonId ? () => setSheetName('lessonIntro') : null}
              />
            }
            mapCard={
              <MapCard isOpen={round.isMapOpen} controller={controller} showsCue={showsCue} />
            }
          />
        </Column>
      }
      secondary={
        <Column style={[styles.pane, isShort && styles.shortPane]}>
          <PracticeCube
            round={round}
            controller={controller}
            hintSentence={hint.sentence}
            showsCue={showsCue && !round.isMapOpen}
          />
          <PracticeControls
            tools={[undoTool, ...(modeTools[round.mode] ?? [])]}
            isSearching={hint.isSearching}
            // The only useful step on a solved cube is to scramble it.
            onHint={
              round.stickers === SOLVED_STICKERS && !round.result
                ? () => setSheetName('scramble')
                : hint.showHint
            }
          />
        </Column>
      }
      sheet={sheets[lifecycle.isConfirmingExit ? 'confirmExit' : sheetName]}
    />
  );
}

const styles = StyleSheet.create({
  pane: {flexGrow: 1},
  shortPane: {flexDirection: 'row'},
});
