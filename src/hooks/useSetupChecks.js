import { useShallow } from 'zustand/react/shallow';
import { listSetupChecks } from '../domain/setupChecks';
import { useEffectiveState } from './useRuntime';

export function useSetupChecks() {
  const checkedState = useEffectiveState(
    useShallow(
      ({
        isAccessGranted,
        isListenerConnected,
        power,
        chime,
        appRules,
        watch,
      }) => ({
        isAccessGranted,
        isListenerConnected,
        power,
        chime,
        appRules,
        watch,
      }),
    ),
  );
  const checks = listSetupChecks(checkedState);
  return { checks, failingChecks: checks.filter(check => !check.isPassing) };
}
