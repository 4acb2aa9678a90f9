import {Image} from 'react-native';
import {ILLUSTRATIONS} from '../../theme/illustrations';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

/** A decorative image whose `size`, such as a percentage, is used as given. */
export function FluidIllustration({name, size, style, ...imageProps}) {
  return (
    <Image
      aria-hidden
      source={ILLUSTRATIONS[name]}
      resizeMode="contain"
      fadeDuration={0}
      style={[{width: size, height: size}, style]}
      {...imageProps}
    />
  );
}

/** A decorative image whose `size` in points scales with the window. */
export function Illustration({size, ...props}) {
  const {scale} = useWindowLayout();
  return <FluidIllustration size={size * scale} {...props} />;
}
