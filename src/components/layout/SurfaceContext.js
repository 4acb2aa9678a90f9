import {createContext, useContext} from 'react';
import {SURFACES} from '../../theme/tokens';

export const SurfaceContext = createContext(SURFACES.light);

/** Returns the entry of `SURFACES` for the background that the caller is drawn on. */
export function useSurface() {
  return useContext(SurfaceContext);
}
