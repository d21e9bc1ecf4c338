import { UTTERANCE_DURATION_MS } from '../../../dev/fakeSpeechEngine';
import { flushMicrotasks } from '../../../dev/flushMicrotasks';
import { suspendNextCall } from '../../../test/runtime/adapterControls';
import {
  createDistinctApps,
  postNotifications,
} from '../../../test/runtime/notifications';
import { startTestRuntime } from '../../../test/startTestRuntime';

/** Resolves while `App 0` is spoken and `App 1` and `App 2` wait. */
async function startWithQueuedTexts(speechFields) {
  const { rules, notifications } = createDistinctApps(3, { tts: true });
  const runtime = await startTestRuntime({
    premium: true,
    appRules: rules,
    speech: { enabled: true, ...speechFields },
  });
  await postNotifications(runtime.adapters, notifications);
  await runtime.adapters.clock.advanceTime(1500);
  return runtime;
}

it('speaks one text after another', async () => {
  const { adapters } = await startWithQueuedTexts();

  await adapters.clock.advanceTime(UTTERANCE_DURATION_MS);

  expect(adapters.speechEngine.spokenTexts).toEqual(['App 0', 'App 1']);
});

it('keeps at most 10 texts waiting', async () => {
  const { rules, notifications } = createDistinctApps(15, { tts: true });
  const { adapters } = await startTestRuntime({
    premium: true,
    appRules: rules,
    speech: { enabled: true },
  });
  const startFirstText = suspendNextCall(adapters.speechEngine, 'speak');
  for (const notification of notifications) {
    await adapters.notificationListener.postNotification(notification);
    await adapters.clock.advanceTime(1000);
  }

  await startFirstText();
  await adapters.clock.advanceTime(60000);

  expect(adapters.speechEngine.spokenTexts).toHaveLength(1 + 10);
});

it.each([
  [
    'do not disturb starts',
    ({ adapters }) => adapters.notificationListener.setDndActive(true),
  ],
  [
    'speech is switched off',
    ({ store }) => store.getState().updateSpeech({ enabled: false }),
  ],
])('drops the waiting texts when %s', async (_description, suppressSpeech) => {
  const { adapters, store } = await startWithQueuedTexts();

  suppressSpeech({ adapters, store });
  await adapters.clock.advanceTime(20000);

  expect(adapters.speechEngine.spokenTexts).toEqual(['App 0']);
});

it('stops at once on mute', async () => {
  const { adapters, store } = await startWithQueuedTexts();

  store.getState().muteAlerts({ durationMin: null });
  await flushMicrotasks();

  expect(adapters.speechEngine.isSpeaking()).toBe(false);
});

describe('shaking', () => {
  it('once skips the current text', async () => {
    const { adapters } = await startWithQueuedTexts();

    await adapters.shakeDetector.emitShake();

    expect(adapters.speechEngine.spokenTexts).toEqual(['App 0', 'App 1']);
  });

  it.each([
    [2000, false],
    [2001, true],
  ])(
    'again after %i ms leaves isSpeaking %s',
    async (elapsedMs, expectedResult) => {
      const { adapters } = await startWithQueuedTexts();
      await adapters.shakeDetector.emitShake();
      await adapters.clock.advanceTime(elapsedMs);

      await adapters.shakeDetector.emitShake();

      expect(adapters.speechEngine.isSpeaking()).toBe(expectedResult);
    },
  );
});

describe('the accelerometer', () => {
  it('runs only while speaking', async () => {
    const { adapters } = await startWithQueuedTexts();
    expect(adapters.shakeDetector.isRunning()).toBe(true);

    await adapters.clock.advanceTime(3 * UTTERANCE_DURATION_MS);
    expect(adapters.shakeDetector.isRunning()).toBe(false);
  });

  it('does not run without shakeControl', async () => {
    const { adapters } = await startWithQueuedTexts({ shakeControl: false });

    expect(adapters.shakeDetector.isRunning()).toBe(false);
  });
});
