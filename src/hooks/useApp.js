import { useShallow } from 'zustand/react/shallow';
import { getApp } from '../domain/appList';
import { useStore } from './useRuntime';

export function useApp(packageName) {
  return useStore(useShallow(state => getApp(state, packageName)));
}
