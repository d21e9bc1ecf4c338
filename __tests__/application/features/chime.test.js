import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { killProcess } from '../../../dev/createFakeAdapters';
import {
  restartTestRuntime,
  startRuntimeOn,
  startTestRuntime,
} from '../../../test/startTestRuntime';

function startWithChime(chimeFields, options) {
  return startTestRuntime({
    premium: true,
    chime: { enabled: true, ...chimeFields },
    ...options,
  });
}

function listLocalChimeTimes({ vibrator }) {
  return vibrator.vibrations.map(({ time }) => lightFormat(time, 'HH:mm'));
}

afterEach(() => setTimeZone('UTC'));

it.each([
  [60, ['13:00', '14:00']],
  [30, ['12:30', '13:00']],
  [15, ['12:15', '12:30']],
  [10, ['12:10', '12:20']],
  [5, ['12:05', '12:10']],
])('chimes every %i min at %j', async (intervalMin, expectedTimes) => {
  const { adapters } = await startWithChime(
    { intervalMin },
    { startTime: Date.parse('2027-01-11T12:03:20Z') },
  );

  await adapters.clock.advanceTime(2 * intervalMin * millisecondsInMinute);

  expect(listLocalChimeTimes(adapters)).toEqual(expectedTimes);
});

it('plays its pattern on a connected watch', async () => {
  const { adapters, store } = await startWithChime(
    { patternId: 'tap' },
    { connectionState: 'connected' },
  );

  await adapters.clock.advanceTime(millisecondsInHour);

  expect(store.getState().history).toMatchObject([
    { source: 'chime', patternId: 'tap', target: 'watch', outcome: 'played' },
  ]);
});

it('ignores the delay', async () => {
  const { adapters } = await startWithChime({}, { settings: { delaySec: 10 } });

  await adapters.clock.advanceTime(millisecondsInHour);

  expect(adapters.vibrator.playedSegments).toHaveLength(1);
});

it('follows a changed interval', async () => {
  const { adapters, store } = await startWithChime();

  store.getState().updateChime({ intervalMin: 30 });
  await adapters.clock.advanceTime(millisecondsInHour);

  expect(listLocalChimeTimes(adapters)).toEqual(['12:30', '13:00']);
});

it('cancels its alarm when it is switched off', async () => {
  const { adapters, store } = await startWithChime();

  store.getState().updateChime({ enabled: false });

  expect(adapters.clock.alarmTime).toBeNull();
});

it('does not play a late chime once it is switched off', async () => {
  const { adapters, store } = await startWithChime();
  adapters.clock.cancelAlarm();
  await adapters.clock.advanceTime(millisecondsInHour);

  store.getState().updateChime({ enabled: false });
  await adapters.appLifecycle.resumeApp();

  expect(store.getState().history).toEqual([]);
});

describe('suppression', () => {
  const quietHours = { settings: { quietStart: '12:30', quietEnd: '14:00' } };

  it.each([
    [
      'quiet hours with obeyQuiet',
      { obeyQuiet: true },
      quietHours,
      'quietHours',
    ],
    ['quiet hours without obeyQuiet', { obeyQuiet: false }, quietHours, null],
    ['a mute', { obeyQuiet: false }, { mute: { muted: true } }, 'muted'],
    [
      'a mute that ends at the chime',
      {},
      { mute: { muted: true, until: Date.parse('2027-01-11T13:00Z') } },
      null,
    ],
  ])(
    'is decided for %s',
    async (_description, chimeFields, options, reason) => {
      const { adapters, store } = await startWithChime(chimeFields, options);

      await adapters.clock.advanceTime(millisecondsInHour);

      expect(store.getState().history).toMatchObject([{ reason }]);
    },
  );
});

describe('local time', () => {
  it.each([
    [
      'UTC+5:45',
      'Asia/Kathmandu',
      '2027-01-11T12:10+05:45',
      ['13:00', '14:00', '15:00'],
    ],
    [
      'the start of daylight saving',
      'Europe/Berlin',
      '2027-03-28T00:30+01:00',
      ['01:00', '03:00', '04:00'],
    ],
    [
      'the end of daylight saving',
      'Europe/Berlin',
      '2027-10-31T01:30+02:00',
      ['02:00', '02:00', '03:00'],
    ],
    [
      'a 30-minute change',
      'Australia/Lord_Howe',
      '2027-10-03T00:45+10:30',
      ['01:00', '03:00', '04:00'],
    ],
  ])(
    'is followed through %s',
    async (_description, timeZone, isoTime, expectedTimes) => {
      setTimeZone(timeZone);
      const { adapters } = await startWithChime(
        {},
        { startTime: Date.parse(isoTime) },
      );

      await adapters.clock.advanceTime(3 * millisecondsInHour);

      expect(listLocalChimeTimes(adapters)).toEqual(expectedTimes);
    },
  );

  it('is followed into another zone', async () => {
    const { adapters } = await startWithChime();

    setTimeZone('Asia/Kathmandu');
    adapters.eventQueue.enqueueEvent({ type: 'scheduleInvalidated' });
    await adapters.clock.advanceTime(2 * millisecondsInHour);

    expect(listLocalChimeTimes(adapters)).toEqual(['18:00', '19:00']);
  });
});

describe('after a reboot', () => {
  async function simulateReboot(durationMs) {
    const { adapters } = await startWithChime();
    killProcess(adapters);
    adapters.clock.cancelAlarm();
    await adapters.clock.advanceTime(durationMs);
    adapters.eventQueue.enqueueEvent({ type: 'scheduleInvalidated' });
    return startRuntimeOn(adapters);
  }

  it.each([
    [30, []],
    [62, [{ outcome: 'played' }]],
    [63, [{ outcome: 'failed', reason: 'missedDeadline' }]],
    [330, [{ outcome: 'failed', reason: 'missedDeadline' }]],
  ])('of %i min logs %j', async (durationMin, expectedHistory) => {
    const { store } = await simulateReboot(durationMin * millisecondsInMinute);

    expect(store.getState().history).toMatchObject(expectedHistory);
  });

  it.each([
    [30, '13:00'],
    [330, '18:00'],
  ])('of %i min chimes next at %s', async (durationMin, expectedTime) => {
    const { adapters } = await simulateReboot(
      durationMin * millisecondsInMinute,
    );

    await adapters.clock.advanceTime(millisecondsInHour);

    expect(listLocalChimeTimes(adapters)).toEqual([expectedTime]);
  });
});

describe('after the 13:00 chime', () => {
  it('a restart does not play it again', async () => {
    const { adapters } = await startWithChime();
    await adapters.clock.advanceTime(millisecondsInHour);

    await restartTestRuntime(adapters);

    expect(listLocalChimeTimes(adapters)).toEqual(['13:00']);
  });

  it.each([
    ['12:50', ['14:00']],
    ['09:50', ['10:00', '11:00']],
    ['17:50', ['18:00', '19:00']],
  ])('a clock jump to %s is followed by %j', async (newTime, expectedTimes) => {
    const { adapters } = await startWithChime();
    await adapters.clock.advanceTime(millisecondsInHour);

    await adapters.clock.setTime(Date.parse(`2027-01-11T${newTime}Z`));
    await adapters.clock.advanceTime(2 * millisecondsInHour);

    expect(listLocalChimeTimes(adapters)).toEqual(['13:00', ...expectedTimes]);
  });
});
