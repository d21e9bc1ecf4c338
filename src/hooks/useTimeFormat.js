import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../domain/timeFormat';
import { useServices, useStore } from './useRuntime';

const RELATIVE_DAY_KEYS = ['time.today', 'time.yesterday'];

export function useTimeFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const is24HourFormat = useStore(state => state.is24HourFormat);

  function formatTime(time) {
    return formatClockTime(time, is24HourFormat);
  }

  function formatDay(time) {
    const relativeDayKey =
      RELATIVE_DAY_KEYS[differenceInCalendarDays(clock.getTime(), time)];
    return relativeDayKey
      ? t(relativeDayKey)
      : new Date(time).toLocaleDateString(i18n.language, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
        });
  }

  function formatDayAndTime(time) {
    return t('time.dayAndTime', {
      day: formatDay(time),
      time: formatTime(time),
    });
  }

  /** Formats `durationMs` as seconds with at most one decimal. */
  function formatDuration(durationMs) {
    return t('units.seconds', { value: Math.round(durationMs / 100) / 10 });
  }

  return { formatTime, formatDay, formatDayAndTime, formatDuration };
}
