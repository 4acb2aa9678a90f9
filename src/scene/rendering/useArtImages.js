import {useImage} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings, selectThemeArt} from '../../store';

/** Returns the theme's art as Skia images by color name, with `theme`; null until all load. */
export function useArtImages() {
  const theme = useSelector(state => selectSettings(state).theme);
  const art = useSelector(selectThemeArt);
  const white = useImage(art?.white);
  const yellow = useImage(art?.yellow);
  const blue = useImage(art?.blue);
  const green = useImage(art?.green);
  const red = useImage(art?.red);
  const orange = useImage(art?.orange);
  return useMemo(() => {
    const images = {white, yellow, blue, green, red, orange};
    return Object.values(images).every(Boolean) ? {...images, theme} : null;
  }, [theme, white, yellow, blue, green, red, orange]);
}
