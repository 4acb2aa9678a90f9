import {StatusBar} from 'expo-status-bar';
import {StyleSheet, View} from 'react-native';
import {GRADIENTS, SURFACES} from '../../theme/tokens';
import {RadialBackground} from './RadialBackground';
import {SurfaceContext} from './SurfaceContext';
import {TwoPaneLayout} from './TwoPaneLayout';

/**
 * Every screen's root; it takes the props of `TwoPaneLayout`. `backgroundEffect` is drawn behind
 * the panes. `sheet` is an open `Sheet`, which covers them, or a falsy value.
 */
export function Screen({surface = 'light', backgroundEffect, sheet, ...layoutProps}) {
  const colors = SURFACES[surface];
  return (
    <SurfaceContext value={colors}>
      <View style={[styles.screen, {backgroundColor: colors.background}]}>
        <StatusBar style={sheet ? 'light' : colors.statusBarStyle} />
        {surface === 'scene' && <RadialBackground colors={GRADIENTS.sceneBackground} />}
        {backgroundEffect}
        <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.screen}>
          <TwoPaneLayout {...layoutProps} />
        </View>
        {sheet}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
