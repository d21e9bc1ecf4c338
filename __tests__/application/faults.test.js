import fc from 'fast-check';
import { CONNECTION_STATES } from '../../src/domain/schemas';
import {
  CHAT_RULES,
  MAX_MESSAGE_COUNT,
  PRIVATE_TEXT,
  runStep,
  startSimulation,
} from '../../test/runtime/faultSimulation';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
const SETTLING_MS = 900000;

const PACKAGE_NAMES = CHAT_RULES.map(({ packageName }) => packageName);

function defineStep(weight, stepName, argumentValues = [null]) {
  return {
    weight,
    arbitrary: fc.tuple(
      fc.constant(stepName),
      fc.constantFrom(...argumentValues),
    ),
  };
}

const stepsArbitrary = fc.array(
  fc.oneof(
    defineStep(8, 'postMessage', PACKAGE_NAMES),
    defineStep(3, 'repostMessage', PACKAGE_NAMES),
    defineStep(2, 'removeMessage', PACKAGE_NAMES),
    defineStep(1, 'muteAlerts', [1, 15, null]),
    defineStep(2, 'unmuteAlerts'),
    defineStep(1, 'addRule', ['long', 'urgent']),
    defineStep(1, 'setConnectionState', CONNECTION_STATES),
    defineStep(2, 'configureWatch', [
      ...[0, 800, 4500, 8000].map(replyDelayMs => ({ replyDelayMs })),
      { connectionState: 'connected' },
      { connectionState: 'disconnected' },
    ]),
    defineStep(2, 'setWriteFailure', [false, true]),
    defineStep(8, 'advanceTime', [100, 700, 2000, 5000, 70000]),
    defineStep(1, 'shiftClock', [-3600000, -3000, 3000, 3600000]),
    defineStep(2, 'restartProcess'),
  ),
  { maxLength: MAX_MESSAGE_COUNT, size: 'max' },
);

const settingsArbitrary = fc.record({
  delaySec: fc.constantFrom(0, 3, 10),
  chargingMode: fc.constantFrom('normal', 'none'),
  disconnectAlert: fc.boolean(),
});

/** Returns what happened to each message whose history events were all written before a restart. */
function listMessageResults({ adapters, store, messages }) {
  const playedSegments = [
    ...adapters.vibrator.playedSegments,
    ...adapters.watchLink.playedMessages.map(({ segments }) => segments),
  ];
  return messages
    .filter(({ hasLostWrite }) => !hasLostWrite)
    .map(({ sender, mustAlert }) => {
      const events = store
        .getState()
        .history.filter(({ contactKey }) => contactKey === sender.id);
      return {
        senderId: sender.id,
        mustAlert,
        alertCount: events.filter(({ source }) => source === 'notification')
          .length,
        playedEventCount: events.filter(({ outcome }) => outcome === 'played')
          .length,
        playbackCount: playedSegments.filter(
          segments => segments[1] === sender.segments[1],
        ).length,
      };
    });
}

function listViolations(simulation) {
  const { clock, eventQueue, logger } = simulation.adapters;
  const results = listMessageResults(simulation);
  return {
    doubleAlerts: results.filter(({ alertCount }) => alertCount > 1),
    lostMessages: results.filter(
      ({ mustAlert, alertCount }) => mustAlert && alertCount === 0,
    ),
    historyMismatches: results.filter(
      ({ playbackCount, playedEventCount }) =>
        playbackCount !== playedEventCount,
    ),
    mutedPlaybackCount: simulation.mutedPlaybackCount,
    privateWrites: simulation.writtenTexts.filter(text =>
      text.includes(PRIVATE_TEXT),
    ),
    unexpectedErrors: logger.errors.filter(
      ({ message }) => message !== 'Writing to storage failed',
    ),
    wakeLockCount:
      eventQueue.pendingEventIds.size + clock.getPendingSleepCount(),
  };
}

it('keeps its guarantees through any sequence of events and faults', () =>
  fc.assert(
    fc.asyncProperty(
      settingsArbitrary,
      stepsArbitrary,
      async (settings, steps) => {
        const simulation = await startSimulation(settings);

        for (const step of [...steps, ['advanceTime', SETTLING_MS]]) {
          await runStep(simulation, step);
        }

        expect(listViolations(simulation)).toEqual({
          doubleAlerts: [],
          lostMessages: [],
          historyMismatches: [],
          mutedPlaybackCount: 0,
          privateWrites: [],
          unexpectedErrors: [],
          wakeLockCount: 0,
        });
        expect(simulation.store.getState().appRules).toMatchObject(
          simulation.expected.appRules,
        );
      },
    ),
    PROPERTY_OPTIONS,
  ));
