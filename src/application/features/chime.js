import { createAlert, failAlert } from '../../domain/alert';
import {
  findCurrentChimeTime,
  getNextChimeTime,
  MAX_PAST_CHIME_COUNT,
} from '../../domain/chime';
import { getEffectiveState } from '../../domain/premium';

export function startChime(context) {
  const { adapters, store, dispatcher, scheduler, deliverAlert } = context;
  const { clock } = adapters;
  const getState = () => getEffectiveState(store.getState());

  function scheduleNextChime(pastTimes) {
    const { chime, chimeSchedule } = getState();
    const { enabled, intervalMin } = chime;
    const nextTime = enabled
      ? getNextChimeTime({ intervalMin, pastTimes }, clock.getTime())
      : null;
    if (nextTime !== chimeSchedule.nextTime) {
      store.setState({ chimeSchedule: { nextTime, pastTimes } });
    }
  }

  function rescheduleChime() {
    const { nextTime, pastTimes } = getState().chimeSchedule;
    // The scheduler is about to run a due chime, which then schedules the next.
    if (nextTime === null || nextTime > clock.getTime()) {
      scheduleNextChime(pastTimes);
    }
  }

  /** However many chimes were missed, this plays or logs one. */
  async function playDueChime() {
    const state = getState();
    const { enabled, intervalMin, patternId, obeyQuiet } = state.chime;
    const { pastTimes } = state.chimeSchedule;
    const chimeTime = findCurrentChimeTime(
      { intervalMin, pastTimes },
      clock.getTime(),
    );
    scheduleNextChime(
      pastTimes.concat(chimeTime ?? []).slice(-MAX_PAST_CHIME_COUNT),
    );
    if (!enabled) {
      return;
    }
    const alert = createAlert(state, {
      source: 'chime',
      patternId,
      obeysQuietHours: obeyQuiet,
    });
    const { playbackEnd } = await deliverAlert(
      chimeTime === null ? failAlert(alert, 'missedDeadline') : alert,
    );
    await playbackEnd;
  }

  scheduler.addTask({
    getDeadline: state => state.chimeSchedule.nextTime,
    run: playDueChime,
  });
  dispatcher.addStateHandler(
    state => [state.chime, state.entitlement.premium],
    rescheduleChime,
  );
  dispatcher.addEventHandler(['scheduleInvalidated'], rescheduleChime);
}
