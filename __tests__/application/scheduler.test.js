import { millisecondsInMinute } from 'date-fns/constants';
import { killProcess } from '../../dev/createFakeAdapters';
import { flushMicrotasks } from '../../dev/flushMicrotasks';
import {
  listVibrationOffsets,
  throwOnNextCall,
} from '../../test/runtime/adapterControls';
import {
  restartTestRuntime,
  startTestRuntime,
} from '../../test/startTestRuntime';
import { chatNotification, chatRule } from '../../test/testData';

async function startWithRepeat(repeatIntervalSec) {
  const runtime = await startTestRuntime({
    premium: true,
    appRules: [{ ...chatRule, repeatCount: 1, repeatIntervalSec }],
  });
  await runtime.adapters.notificationListener.postNotification(
    chatNotification,
  );
  return { ...runtime, startTime: runtime.adapters.clock.getTime() };
}

function getWakeUps({ clock }) {
  return {
    alarmTime: clock.alarmTime,
    sleepCount: clock.getPendingSleepCount(),
  };
}

it('sets no wake-up without a deadline', async () => {
  const { adapters } = await startTestRuntime({ premium: true });

  expect(getWakeUps(adapters)).toEqual({ alarmTime: null, sleepCount: 0 });
});

it('leaves no wake-up after the last deadline', async () => {
  const { adapters } = await startWithRepeat(30);

  await adapters.clock.advanceTime(32000);

  expect(getWakeUps(adapters)).toEqual({ alarmTime: null, sleepCount: 0 });
});

it('waits 60 s with the alarm and no sleep', async () => {
  const { adapters, startTime } = await startWithRepeat(60);

  await adapters.clock.advanceTime(2000);

  expect(getWakeUps(adapters)).toEqual({
    alarmTime: startTime + millisecondsInMinute,
    sleepCount: 0,
  });
});

it('waits less than 60 s without depending on the alarm', async () => {
  const { adapters, startTime } = await startWithRepeat(59);
  adapters.clock.cancelAlarm();

  await adapters.clock.advanceTime(millisecondsInMinute);

  expect(listVibrationOffsets(adapters, startTime)).toEqual([0, 59000]);
});

it('starts a new process when this one dies during a sleep', async () => {
  const { adapters } = await startWithRepeat(30);
  killProcess(adapters);

  await adapters.clock.advanceTime(2 * millisecondsInMinute);

  expect(await adapters.eventQueue.drainEvents()).toMatchObject([
    { type: 'alarmFired' },
  ]);
});

describe('with a 15-minute mute and an hourly chime', () => {
  async function startWithDeadlines() {
    const runtime = await startTestRuntime({
      premium: true,
      chime: { enabled: true },
    });
    runtime.store.getState().muteAlerts({ durationMin: 15 });
    await flushMicrotasks();
    return { ...runtime, startTime: runtime.adapters.clock.getTime() };
  }

  it('sets the alarm for the earliest deadline', async () => {
    const { adapters, startTime } = await startWithDeadlines();

    expect(adapters.clock.alarmTime).toBe(
      startTime + 15 * millisecondsInMinute,
    );
  });

  it.each([
    [
      'passes',
      ({ adapters }) => adapters.clock.advanceTime(15 * millisecondsInMinute),
    ],
    ['is removed', ({ store }) => store.getState().unmuteAlerts()],
  ])('moves the alarm when that deadline %s', async (_description, endMute) => {
    const runtime = await startWithDeadlines();

    await endMute(runtime);

    expect(runtime.adapters.clock.alarmTime).toBe(
      runtime.startTime + 60 * millisecondsInMinute,
    );
  });

  it.each([
    ['a restart', restartTestRuntime],
    ['a time change', ({ clock }) => clock.setTime(clock.getTime() + 1000)],
    [
      'exact alarms are allowed',
      ({ powerSettings }) => powerSettings.setExactAlarmsAllowed(true),
    ],
    [
      'an early alarm',
      ({ eventQueue }) => eventQueue.enqueueEvent({ type: 'alarmFired' }),
    ],
  ])('sets the alarm again after %s', async (_description, invalidateAlarm) => {
    const { adapters, startTime } = await startWithDeadlines();
    adapters.clock.cancelAlarm();

    await invalidateAlarm(adapters);
    await flushMicrotasks();

    expect(adapters.clock.alarmTime).toBe(
      startTime + 15 * millisecondsInMinute,
    );
  });
});

it('meets a deadline with the alarm when its sleep fails', async () => {
  const { adapters, store } = await startTestRuntime();
  store.getState().muteAlerts({ durationMin: 1 });
  await adapters.clock.advanceTime(30000);
  throwOnNextCall(adapters.clock, 'sleep');
  await adapters.appLifecycle.resumeApp();

  await adapters.clock.advanceTime(2 * millisecondsInMinute);

  expect(store.getState().mute.muted).toBe(false);
});
