import {StatusBar} from 'expo-status-bar';
import {StyleSheet, View} from 'react-native';
import {GRADIENTS, SURFACES} from '../../theme/tokens';
import {RadialBackground} from './RadialBackground';
import {SurfaceContext} from './SurfaceContext';
import {TwoPaneLayout} from './TwoPaneLayout';

/** The root of every screen. It takes the props of `TwoPaneLayout`; `children` are overlays. */
export function Screen({surface = 'light', children, ...layoutProps}) {
  const colors = SURFACES[surface];
  return (
    <SurfaceContext value={colors}>
      <View style={[styles.screen, {backgroundColor: colors.background}]}>
        <StatusBar style={colors.statusBarStyle} />
        {surface === 'scene' && <RadialBackground colors={GRADIENTS.sceneBackground} />}
        <TwoPaneLayout {...layoutProps} />
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
