import { endsWithinDay, isMuted } from '../../domain/mute';
import { formatClockTime } from '../../domain/timeFormat';

/** Keeps the home-screen widget current and handles its taps. */
export function startWidget({ adapters, store, dispatcher, translateText }) {
  const { widget, clock } = adapters;

  function getWidgetState({ entitlement, mute }) {
    if (!entitlement.premium) {
      return 'locked';
    }
    return isMuted(mute, clock.getTime()) ? 'muted' : 'active';
  }

  function describeMuteEnd(until) {
    const { language, is24HourFormat } = store.getState();
    const time = formatClockTime(until, is24HourFormat);
    if (endsWithinDay(until, clock.getTime())) {
      return translateText('widget.content.mutedUntil', { time });
    }
    const day = new Date(until).toLocaleDateString(language, {
      day: 'numeric',
      month: 'short',
    });
    return translateText('widget.content.mutedUntilDay', { day, time });
  }

  function getContent() {
    const { until } = store.getState().mute;
    const state = getWidgetState(store.getState());
    const subtitle =
      state === 'muted' && until !== null
        ? describeMuteEnd(until)
        : translateText(`widget.content.${state}.subtitle`);
    return {
      state,
      title: translateText(`widget.content.${state}.title`),
      subtitle,
    };
  }

  const updateWidget = () => widget.setContent(getContent());

  dispatcher.addStateHandler(
    state => [
      state.mute,
      state.entitlement.premium,
      state.language,
      state.is24HourFormat,
    ],
    updateWidget,
  );
  dispatcher.addEventHandler(['scheduleInvalidated'], updateWidget);
  dispatcher.addEventHandler(['widgetTapped'], () => {
    const { entitlement, toggleMute } = store.getState();
    if (entitlement.premium) {
      toggleMute();
    }
  });

  return { requestPin: () => widget.requestPin() };
}
