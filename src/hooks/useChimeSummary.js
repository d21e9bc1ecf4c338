import { useTranslation } from 'react-i18next';
import { useEffectiveState, useStore } from './useRuntime';
import { useTimeFormat } from './useTimeFormat';

export function useChimeSummary() {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { enabled, intervalMin } = useEffectiveState(state => state.chime);
  const nextTime = useStore(state => state.chimeSchedule.nextTime);
  return enabled && nextTime !== null
    ? t('chime.summary', { minutes: intervalMin, time: formatTime(nextTime) })
    : t('chime.subtitle');
}
