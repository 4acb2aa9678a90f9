import {StyleSheet, View} from 'react-native';
import {GRADIENTS, RADIUS, SPACING, SURFACES} from '../../theme/tokens';
import {RadialBackground} from './RadialBackground';

/** A card with the scene background, for a cube on a light screen. */
export function ScenePanel({children}) {
  return (
    <View style={styles.panel}>
      <RadialBackground colors={GRADIENTS.sceneBackground} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: SURFACES.scene.background,
  },
});
