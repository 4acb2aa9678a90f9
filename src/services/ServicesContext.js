import {createContext, useContext} from 'react';

/** Holds the entry point's services: those of `createDeviceServices`, and `tipStore`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
