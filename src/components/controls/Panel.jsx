import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

/** A white card on a light screen, and a translucent one on the scene background. */
export function Panel({isRow = false, style, ...viewProps}) {
  const {panel, panelBorder} = useSurface();
  const {gap} = useWindowLayout();
  const panelStyle = {backgroundColor: panel, borderColor: panelBorder, padding: gap, gap};
  return <View style={[styles.panel, panelStyle, isRow && styles.row, style]} {...viewProps} />;
}

/** A small pill around a row of status content. */
export function Chip({color, style, ...viewProps}) {
  const {panel} = useSurface();
  const {gap} = useWindowLayout();
  const chipStyle = {
    backgroundColor: color ?? panel,
    paddingHorizontal: gap,
    paddingVertical: gap / 2,
  };
  return <View style={[styles.chip, styles.row, chipStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {borderRadius: RADIUS.card, borderWidth: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  chip: {borderRadius: RADIUS.pill, gap: SPACING.sm},
});
