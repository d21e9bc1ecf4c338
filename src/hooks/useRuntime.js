import { createContext, useContext } from 'react';
import { useStore as useZustandStore } from 'zustand';
import { getEffectiveState } from '../domain/premium';

export const RuntimeContext = createContext(null);

export function useServices() {
  return useContext(RuntimeContext).services;
}

export function useStore(selectValue) {
  return useZustandStore(useContext(RuntimeContext).store, selectValue);
}

/** Like `useStore`, but selects from the state that playback reads. */
export function useEffectiveState(selectValue) {
  return useStore(state => selectValue(getEffectiveState(state)));
}

export function useIsPremium() {
  return useStore(state => state.entitlement.premium);
}

export function useIsAdvancedMode() {
  return useEffectiveState(state => state.settings.advancedMode);
}

export function useConnectionState() {
  return useStore(state => state.watch.connectionState);
}

export function useHasWatch() {
  return useConnectionState() !== 'notPaired';
}
