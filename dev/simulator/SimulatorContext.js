import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the result of `startDevice`, and the app's store as `appStore`. */
export const SimulatorContext = createContext(null);

export function useSimulator() {
  return useContext(SimulatorContext);
}

export function useDeviceState() {
  return useStore(useSimulator().deviceStore);
}

export function useAppState(selector) {
  return useStore(useSimulator().appStore, selector);
}
