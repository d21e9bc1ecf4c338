import { isMuted } from '../../domain/mute';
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

  function getContent() {
    const { mute, is24HourFormat } = store.getState();
    const state = getWidgetState(store.getState());
    const subtitle =
      state === 'muted' && mute.until !== null
        ? translateText('widget.content.mutedUntil', {
            time: formatClockTime(mute.until, is24HourFormat),
          })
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
