import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { restartTestRuntime, startTestRuntime } from '../test/startTestRuntime';
import { getPresetSegments } from '../test/testData';

const SCENARIO_DIRECTORY = path.join(__dirname, '../test/scenarios');
const OBSERVATION_MS = 60000;
const ACTIVE_NOTIFICATION_AGE_MS = 600000;

const scenarios = readdirSync(SCENARIO_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName =>
    JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, fileName), 'utf8')),
  );

const EVENT_HANDLERS = {
  posted: ({ notificationListener }, { notification }) =>
    notificationListener.postNotification(notification),
  removed: ({ notificationListener }, { key, isSnoozed }) =>
    notificationListener.removeNotification(key, { isSnoozed }),
  dndChanged: ({ notificationListener }, { active }) =>
    notificationListener.setDndActive(active),
  async restarted(adapters, { activeNotifications }) {
    const postedAt = adapters.clock.getTime() - ACTIVE_NOTIFICATION_AGE_MS;
    await restartTestRuntime(adapters);
    await adapters.notificationListener.connectListener(
      activeNotifications.map(notification => ({ ...notification, postedAt })),
    );
  },
};

function startScenarioRuntime({ appRules = [], contactRules = [], ...state }) {
  return startTestRuntime({
    ...state,
    appRules: appRules.map(rule => ({ enabled: true, ...rule })),
    contactRules: contactRules.map(rule => ({ id: rule.contactKey, ...rule })),
  });
}

it.each(scenarios)('$name', async ({ state, events, expectedVibrations }) => {
  const { adapters } = await startScenarioRuntime(state);
  const { clock, vibrator } = adapters;
  const startTime = clock.getTime();

  for (const event of events) {
    await clock.advanceTime(startTime + event.atMs - clock.getTime());
    await EVENT_HANDLERS[event.type](adapters, event);
  }
  await clock.advanceTime(OBSERVATION_MS);

  expect(vibrator.vibrations).toEqual(
    expectedVibrations.map(({ atMs, patternId }) => ({
      time: startTime + atMs,
      segments: getPresetSegments(patternId),
    })),
  );
});
