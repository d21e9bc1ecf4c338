import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { useClockValue } from './useClockValue';
import { useTimeFormat } from './useTimeFormat';

const RELATIVE_DAY_KEYS = ['time.today', 'time.yesterday'];

/** Formats days relative to today, and renders again at midnight. */
export function useDayFormat() {
  const { t, i18n } = useTranslation();
  const { formatTime } = useTimeFormat();
  const today = useClockValue(now => startOfDay(now).getTime());

  function formatDay(time) {
    const relativeDayKey =
      RELATIVE_DAY_KEYS[differenceInCalendarDays(today, time)];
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

  return { formatDay, formatDayAndTime };
}
