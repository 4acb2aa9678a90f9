import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../services/ServicesContext';
import {getWindowLayout} from './windowLayout';

const WindowLayoutContext = createContext(null);

export function WindowLayoutProvider({children}) {
  const services = useServices();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [hinge, setHinge] = useState(null);

  useEffect(() => services.hinge.subscribe(setHinge), [services]);

  const layout = useMemo(
    () => getWindowLayout({width, height, insets, hinge}),
    [width, height, insets, hinge],
  );
  return <WindowLayoutContext value={layout}>{children}</WindowLayoutContext>;
}

/** Returns the result of `getWindowLayout` for the current window. */
export function useWindowLayout() {
  return useContext(WindowLayoutContext);
}
