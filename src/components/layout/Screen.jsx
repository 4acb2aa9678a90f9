import {StatusBar} from 'expo-status-bar';
import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {GRADIENTS, SURFACES} from '../../theme/tokens';
import {RadialBackground} from './RadialBackground';
import {SurfaceContext} from './SurfaceContext';
import {TouchBlocker} from './TouchBlocker';
import {TwoPaneLayout} from './TwoPaneLayout';

/**
 * Every screen's root; it takes the props of `TwoPaneLayout`. `backgroundEffect` is drawn behind
 * the panes. `sheet` is an open `Sheet`, which covers them, or a falsy value. With `defersPanes`
 * the screen opens with its header alone, so that costly panes do not delay the response to a tap.
 */
export function Screen({
  surface = 'light',
  backgroundEffect,
  sheet,
  defersPanes = false,
  ...layoutProps
}) {
  const showsPanes = useDeferredValue(true, !defersPanes);
  const paneProps = showsPanes ? layoutProps : {header: layoutProps.header};
  const colors = SURFACES[surface];
  return (
    <SurfaceContext value={colors}>
      <View style={[styles.screen, {backgroundColor: colors.background}]}>
        <StatusBar style={sheet ? 'light' : colors.statusBarStyle} />
        {surface === 'scene' && <RadialBackground colors={GRADIENTS.sceneBackground} />}
        {backgroundEffect}
        <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.screen}>
          <TwoPaneLayout {...paneProps} />
        </View>
        {sheet || <TouchBlocker />}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
