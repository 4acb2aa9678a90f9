import {createContext, useContext} from 'react';

/** Holds `{storage, camera, narration, sound, tipStore, hinge, links, SafeAreaProvider}`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
