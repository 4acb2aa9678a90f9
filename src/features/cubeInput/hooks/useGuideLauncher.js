import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {recoverSolution, solveCube} from '../../../engine';
import {
  replaceSolution,
  selectDraftCube,
  selectGuide,
  selectIsFixDraft,
  selectSettings,
  startGuide,
} from '../../../store';

/** Returns the functions that solve the valid active draft and hand its solution to the guide. */
export function useGuideLauncher() {
  const store = useStore();
  const navigation = useNavigation();

  function solveDraft() {
    const state = store.getState();
    const {stickers} = selectDraftCube(state);
    return selectIsFixDraft(state)
      ? recoverSolution(selectGuide(state).solution, stickers)
      : solveCube(stickers);
  }

  // The input screens leave the stack, so that Back in the guide leads Home.
  function showGuideScreen() {
    const {routes} = navigation.getState();
    const guideRoute = routes.find(({name}) => name === 'Guide') ?? {name: 'Guide'};
    navigation.reset({index: 1, routes: [routes[0], guideRoute]});
  }

  function launchGuide(solution) {
    const state = store.getState();
    const {colorScheme} = selectDraftCube(state);
    if (selectIsFixDraft(state)) {
      store.dispatch(replaceSolution({solution, colorScheme}));
      showGuideScreen();
    } else if (solution.moves.length > 0) {
      store.dispatch(
        startGuide({solution, colorScheme, playbackSpeed: selectSettings(state).guideSpeed}),
      );
      showGuideScreen();
    } else {
      navigation.navigate('GuideComplete', {colorScheme, wasAlreadySolved: true});
    }
  }

  return {solveDraft, launchGuide};
}
