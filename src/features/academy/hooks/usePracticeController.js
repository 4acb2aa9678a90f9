import {useLayoutEffect, useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {useDoubleTapGuard, useSound} from '../../../hooks';
import {useSceneController} from '../../../scene';
import {getHintMove, selectRound} from '../../../store';
import {getRestViewAngles} from '../lessonContent';
import {getRoundViewStickers} from '../practiceAnimation';
import {createPracticeController} from '../practiceController';

/** Returns the screen's practice controller, and keeps its scene in step with `round`. */
export function usePracticeController(round) {
  const store = useStore();
  const scene = useSceneController();
  const playSound = useSound();
  const guardTap = useDoubleTapGuard();
  const [isPresenting, setIsPresenting] = useState(false);
  const [controller] = useState(() =>
    createPracticeController({scene, store, playSound, guardTap, setIsPresenting}),
  );
  const arrowMove = useSelector(state => getHintMove(selectRound(state)), shallowEqual);
  const viewStickers = getRoundViewStickers(round);

  useLayoutEffect(
    () => scene.updateFrame({viewStickers, arrowMove}),
    [arrowMove, scene, viewStickers],
  );
  useLayoutEffect(
    () => scene.updateFrame({viewAngles: getRestViewAngles(round.lessonId), lastMove: null}),
    [round.id, round.lessonId, scene],
  );

  return {controller, isPresenting};
}
