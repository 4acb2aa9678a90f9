import {StatusBar} from 'expo-status-bar';
import {StyleSheet, View} from 'react-native';
import {GRADIENTS, SURFACES} from '../../theme/tokens';
import {RadialBackground} from './RadialBackground';
import {SurfaceContext} from './SurfaceContext';
import {TwoPaneLayout} from './TwoPaneLayout';

/** Every screen's root. It takes the props of `TwoPaneLayout`; `children` are sheets or effects. */
export function Screen({surface = 'light', children, ...layoutProps}) {
  const colors = SURFACES[surface];
  return (
    <SurfaceContext value={colors}>
      <View style={[styles.screen, {backgroundColor: colors.background}]}>
        <StatusBar style={colors.statusBarStyle} />
        {surface === 'scene' && <RadialBackground colors={GRADIENTS.sceneBackground} />}
        {children}
        <TwoPaneLayout {...layoutProps} />
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
