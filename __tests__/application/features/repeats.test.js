import { killProcess } from '../../../dev/createFakeAdapters';
import { listVibrationOffsets } from '../../../test/runtime/adapterControls';
import { createChatMessage } from '../../../test/runtime/notifications';
import {
  restartTestRuntime,
  startRuntimeOn,
  startTestRuntime,
} from '../../../test/startTestRuntime';
import {
  annRule,
  chatApp,
  chatNotification,
  chatRule,
  getPresetSegments,
  mailNotification,
  mailRule,
} from '../../../test/testData';

const repeatingRule = { ...chatRule, repeatCount: 2, repeatIntervalSec: 10 };

async function startWithPendingRepeat(options) {
  const runtime = await startTestRuntime({
    premium: true,
    appRules: [repeatingRule, mailRule],
    ...options,
  });
  await runtime.adapters.notificationListener.postNotification(
    createChatMessage(1),
  );
  return { ...runtime, startTime: runtime.adapters.clock.getTime() };
}

function listRepeatEvents(store) {
  return store.getState().history.filter(({ source }) => source === 'repeat');
}

const dismissChat = ({ adapters }) =>
  adapters.notificationListener.removeNotification(chatNotification.key);

const STOP_CAUSES = [
  ['dismissal', dismissChat],
  [
    'dismissal while the listener was disconnected',
    ({ adapters }) => adapters.notificationListener.connectListener([]),
  ],
  [
    'a mute that has ended',
    ({ store }) => {
      store.getState().muteAlerts({ durationMin: null });
      store.getState().unmuteAlerts();
    },
  ],
  [
    'revoked access',
    ({ adapters }) => adapters.notificationListener.revokeAccess(),
  ],
  [
    'a disabled rule',
    ({ store }) => store.getState().updateAppRule(chatApp, { enabled: false }),
  ],
  [
    'a count of 0',
    ({ store }) => store.getState().updateAppRule(chatApp, { repeatCount: 0 }),
  ],
];

it.each([5, 59, 60, 300])(
  'repeats every %i s until the count is reached',
  async repeatIntervalSec => {
    const { adapters, startTime } = await startWithPendingRepeat({
      appRules: [{ ...repeatingRule, repeatIntervalSec }],
    });

    await adapters.clock.advanceTime(3600000);

    expect(listVibrationOffsets(adapters, startTime)).toEqual([
      0,
      repeatIntervalSec * 1000,
      repeatIntervalSec * 2000,
    ]);
  },
);

it('logs a repeat with the pattern of its contact', async () => {
  const { adapters, store } = await startWithPendingRepeat({
    contactRules: [annRule],
  });

  await adapters.clock.advanceTime(10000);

  expect(listRepeatEvents(store)).toMatchObject([
    {
      contactKey: annRule.contactKey,
      patternId: 'heartbeat',
      outcome: 'played',
    },
  ]);
});

it('delays only the first alert', async () => {
  const { adapters, startTime } = await startWithPendingRepeat({
    settings: { delaySec: 3 },
  });

  await adapters.clock.advanceTime(60000);

  expect(listVibrationOffsets(adapters, startTime)).toEqual([
    3000, 13000, 23000,
  ]);
});

it('restarts the count for a new alert on the same key', async () => {
  const { adapters, startTime } = await startWithPendingRepeat();
  await adapters.clock.advanceTime(11000);

  await adapters.notificationListener.postNotification(createChatMessage(2));
  await adapters.clock.advanceTime(60000);

  expect(listVibrationOffsets(adapters, startTime)).toEqual([
    0, 10000, 11000, 21000, 31000,
  ]);
});

it('continues after a restart', async () => {
  const { adapters, startTime } = await startWithPendingRepeat();
  await adapters.clock.advanceTime(15000);

  await restartTestRuntime(adapters);
  await adapters.notificationListener.connectListener();
  await adapters.clock.advanceTime(60000);

  expect(listVibrationOffsets(adapters, startTime)).toEqual([0, 10000, 20000]);
});

it.each([
  [120000, { outcome: 'played' }],
  [120001, { outcome: 'failed', reason: 'missedDeadline' }],
])(
  'logs a repeat that is %i ms late as %j',
  async (latenessMs, expectedEvent) => {
    const { adapters } = await startWithPendingRepeat();
    killProcess(adapters);
    await adapters.clock.advanceTime(10000 + latenessMs);

    const { store } = await startRuntimeOn(adapters);

    expect(listRepeatEvents(store)).toMatchObject([expectedEvent]);
  },
);

it('repeats an alert that did not reach the watch', async () => {
  const { adapters } = await startWithPendingRepeat({
    connectionState: 'disconnected',
    appRules: [{ ...repeatingRule, target: 'watch' }],
  });

  await adapters.watchLink.setConnectionState('connected');
  await adapters.clock.advanceTime(10000);

  expect(adapters.watchLink.playedMessages).toHaveLength(1);
});

it('does not repeat a suppressed alert', async () => {
  const { adapters, store } = await startWithPendingRepeat({
    appRules: [{ ...repeatingRule, keywords: ['urgent'] }],
  });

  await adapters.clock.advanceTime(60000);

  expect(listRepeatEvents(store)).toEqual([]);
});

it('does not repeat a notification that was dismissed during the delay', async () => {
  const { adapters, store } = await startWithPendingRepeat({
    settings: { delaySec: 3 },
  });

  await dismissChat({ adapters });
  await adapters.clock.advanceTime(60000);

  expect(listRepeatEvents(store)).toEqual([]);
});

it('suppresses a repeat during do not disturb', async () => {
  const { adapters, store } = await startWithPendingRepeat();

  adapters.notificationListener.setDndActive(true);
  await adapters.clock.advanceTime(10000);

  expect(listRepeatEvents(store)).toMatchObject([{ reason: 'doNotDisturb' }]);
});

it.each(STOP_CAUSES)('stops after %s', async (_description, stopRepeats) => {
  const { adapters, store } = await startWithPendingRepeat();

  await stopRepeats({ adapters, store });
  await adapters.clock.advanceTime(60000);

  expect(listRepeatEvents(store)).toEqual([]);
});

describe('a repeat that waits for another alert', () => {
  async function startWithWaitingRepeat() {
    const { adapters, store } = await startWithPendingRepeat();
    await adapters.clock.advanceTime(9900);
    await adapters.notificationListener.postNotification(mailNotification);
    await adapters.clock.advanceTime(200);
    return { adapters, store };
  }

  it.each(STOP_CAUSES)(
    'does not play after %s',
    async (_description, stopRepeats) => {
      const { adapters, store } = await startWithWaitingRepeat();

      await stopRepeats({ adapters, store });
      await adapters.clock.advanceTime(60000);

      expect(adapters.vibrator.playedSegments).toEqual(
        ['triple', 'long'].map(getPresetSegments),
      );
    },
  );

  it('does not make a new message of its app a burst', async () => {
    const { adapters, store } = await startWithWaitingRepeat();

    await adapters.notificationListener.postNotification(
      createChatMessage(2, { key: 'chat-2' }),
    );
    await dismissChat({ adapters });
    await adapters.clock.advanceTime(3000);

    expect(store.getState().history[0]).toMatchObject({
      source: 'notification',
      packageName: chatApp.packageName,
      outcome: 'played',
    });
  });
});
