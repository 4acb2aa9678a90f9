import {StyleSheet, Text} from 'react-native';
import {MIN_FONT_SIZE, TEXT_VARIANTS} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

// Beyond this the pictures, which a child relies on, would have no room on a small phone.
const MAX_FONT_SCALE = 1.3;

export function AppText({variant = 'body', color, isSecondary, isCentered, style, ...textProps}) {
  const surface = useSurface();
  const {scale} = useWindowLayout();
  const {fontFamily, fontSize} = TEXT_VARIANTS[variant];
  const textStyle = {
    fontFamily,
    fontSize: Math.max(MIN_FONT_SIZE, Math.round(fontSize * scale)),
    color: color ?? (isSecondary ? surface.secondaryText : surface.text),
    textAlign: isCentered ? 'center' : 'left',
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
}

export function SectionTitle({title}) {
  return (
    <AppText variant="caption" role="heading" isSecondary style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {letterSpacing: 1, textTransform: 'uppercase'},
});
