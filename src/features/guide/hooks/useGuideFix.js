import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {selectGuide, selectGuideStep, startFixDraft} from '../../../store';

/** Returns a function that opens the 'Editor' or 'Scan' route on the guide's current state. */
export function useGuideFix() {
  const store = useStore();
  const navigation = useNavigation();
  return (routeName, params) => {
    const {stickers} = selectGuideStep(store.getState());
    const {colorScheme} = selectGuide(store.getState());
    store.dispatch(startFixDraft({stickers, colorScheme}));
    navigation.navigate(routeName, params);
  };
}
