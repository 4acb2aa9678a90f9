import {useCallback, useState} from 'react';

/** Returns `[size, handleLayout]`; `size` is 0 by 0 until `handleLayout` gets a layout event. */
export function useMeasuredSize() {
  const [size, setSize] = useState({width: 0, height: 0});
  const handleLayout = useCallback(event => {
    const {width, height} = event.nativeEvent.layout;
    setSize({width, height});
  }, []);
  return [size, handleLayout];
}
