import {NavigationContainer} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {AppNavigator} from './AppNavigator';
import {ErrorBoundary} from './ErrorBoundary';
import {useAppStartup} from './useAppStartup';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until fonts and stored data are there, then shows the navigator. */
export function AppRoot() {
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    isReady && (
      <ErrorBoundary>
        <NavigationContainer>
          <AppNavigator />
        </NavigationContainer>
      </ErrorBoundary>
    )
  );
}
