import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../domain/timeFormat';
import { useStore } from './useRuntime';

export function useTimeFormat() {
  const { t } = useTranslation();
  const is24HourFormat = useStore(state => state.is24HourFormat);

  function formatTime(time) {
    return formatClockTime(time, is24HourFormat);
  }

  /** Formats `durationMs` as seconds with at most one decimal. */
  function formatDuration(durationMs) {
    return t('units.seconds', { value: Math.round(durationMs / 100) / 10 });
  }

  return { formatTime, formatDuration };
}
