import { createNotification } from '../../dev/fakeNotificationListener';
import { measurePeakCollectionSize } from '../../test/runtime/measurePeakCollectionSize';
import { createDistinctApps } from '../../test/runtime/notifications';
import { startTestRuntime } from '../../test/startTestRuntime';

const NOTIFICATION_COUNT = 100000;
const BATCH_SIZE = 500;
const BATCH_INTERVAL_MS = 3000;

const { rules } = createDistinctApps(20, {
  tts: true,
  repeatCount: 10,
  repeatIntervalSec: 20,
});

/** One in 50 is from a new app, and one in 10 from an app with a rule. */
function getPackageName(index) {
  const appNumber = index % 50 === 0 ? index : index % (10 * rules.length);
  return `com.example.app${appNumber}`;
}

function createNumberedNotification(index) {
  return createNotification({
    packageName: getPackageName(index),
    key: `key${index}`,
    postedAt: index,
    groupKey: `group${index}`,
    isGroupSummary: index % BATCH_SIZE === 1,
  });
}

async function postAllNotifications({ clock, eventQueue, storage, vibrator }) {
  for (let index = 1; index <= NOTIFICATION_COUNT; index += 1) {
    const notification = createNumberedNotification(index);
    eventQueue.enqueueEvent({ type: 'notificationPosted', notification });
    if (index % BATCH_SIZE === 0) {
      await clock.advanceTime(BATCH_INTERVAL_MS);
      // The recordings of a fake are not the runtime's memory.
      Object.assign(vibrator, { playedSegments: [], vibrations: [] });
      storage.writes = [];
    }
  }
}

it('keeps every collection bounded over 100,000 notifications', async () => {
  const { adapters, store } = await startTestRuntime({
    premium: true,
    appRules: rules,
    speech: { enabled: true },
  });

  const peakSize = await measurePeakCollectionSize(() =>
    postAllNotifications(adapters),
  );

  // A bounded map inserts its newest entry before it evicts the oldest.
  expect(peakSize).toBe(1000 + 1);
  const { history, fingerprints, notifyingApps, repeats } = store.getState();
  expect(history).toHaveLength(500);
  expect(fingerprints).toHaveLength(1000);
  expect(notifyingApps).toHaveLength(1000);
  expect(repeats).toHaveLength(50);
});
