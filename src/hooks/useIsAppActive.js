import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function isAppActive() {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
