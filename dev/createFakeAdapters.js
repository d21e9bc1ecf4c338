import { createFakeBilling } from '../test/fakeBilling';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAutomationSender } from './fakeAutomationSender';
import { createFakeBackupFile } from './fakeBackupFile';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeContactPicker } from './fakeContactPicker';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeEventQueue } from './fakeEventQueue';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeInstalledApps } from './fakeInstalledApps';
import { createFakeLogger } from './fakeLogger';
import { createFakeNotificationListener } from './fakeNotificationListener';
import { createFakePowerSettings } from './fakePowerSettings';
import { createFakeShakeDetector } from './fakeShakeDetector';
import { createFakeSoundFiles } from './fakeSoundFiles';
import { createFakeSoundPlayer } from './fakeSoundPlayer';
import { createFakeSpeechEngine } from './fakeSpeechEngine';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemTheme } from './fakeSystemTheme';
import { createFakeSystemUi } from './fakeSystemUi';
import { createFakeTestNotification } from './fakeTestNotification';
import { createFakeTimePicker } from './fakeTimePicker';
import { createFakeVibrator } from './fakeVibrator';
import { createFakeWatchLink } from './fakeWatchLink';
import { createFakeWidget } from './fakeWidget';

/** Returns a fake for each export of src/adapters/index.js, and `systemUi`. */
export function createFakeAdapters({
  startTime = new Date('2027-01-11T12:00:00').getTime(),
  apps = [],
  systemUi = createFakeSystemUi(),
} = {}) {
  const eventQueue = createFakeEventQueue({
    getMonotonicTime: () => clock.getMonotonicTime(),
  });
  const clock = createFakeClock({ eventQueue, startTime });
  const appLifecycle = createFakeAppLifecycle();
  const notificationListener = createFakeNotificationListener({
    clock,
    eventQueue,
    systemUi,
  });

  return {
    appLifecycle,
    automationSender: createFakeAutomationSender({ eventQueue }),
    backupFile: createFakeBackupFile({ systemUi }),
    billing: createFakeBilling({ clock, systemUi }),
    clipboard: createFakeClipboard(),
    clock,
    contactPicker: createFakeContactPicker({ systemUi }),
    deviceInfo: createFakeDeviceInfo(),
    eventQueue,
    idGenerator: createFakeIdGenerator(),
    installedApps: createFakeInstalledApps({ systemUi, apps }),
    logger: createFakeLogger(),
    notificationListener,
    powerSettings: createFakePowerSettings({ eventQueue, systemUi }),
    shakeDetector: createFakeShakeDetector(),
    soundFiles: createFakeSoundFiles({ systemUi }),
    soundPlayer: createFakeSoundPlayer({ clock }),
    speechEngine: createFakeSpeechEngine({ clock }),
    storage: createFakeStorage(),
    systemTheme: createFakeSystemTheme(),
    systemUi,
    testNotification: createFakeTestNotification({
      clock,
      notificationListener,
      systemUi,
    }),
    timePicker: createFakeTimePicker({ systemUi }),
    vibrator: createFakeVibrator({ clock }),
    watchLink: createFakeWatchLink({ clock, eventQueue, systemUi }),
    widget: createFakeWidget({ appLifecycle, eventQueue, systemUi }),
  };
}

/**
 * Models process death, so that a new runtime can start on the same `adapters`.
 * Subscribers are dropped and unfinished calls never settle. Device state and
 * recordings stay, and no event is queued.
 */
export function killProcess(adapters) {
  Object.values(adapters).forEach(adapter => adapter.handleProcessDeath?.());
}
