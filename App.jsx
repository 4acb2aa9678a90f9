import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {WindowLayoutProvider} from './src/components';
import {AppRoot} from './src/navigation/AppRoot';
import {ServicesContext} from './src/services/ServicesContext';
import {COLORS} from './src/theme/tokens';

export function App({services, store}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <services.SafeAreaProvider>
            <WindowLayoutProvider>
              <AppRoot />
            </WindowLayoutProvider>
          </services.SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: COLORS.background},
});
