import { createDispatcher } from './dispatcher';
import { startAppearance } from './features/appearance';
import { startAppList } from './features/appList';
import { startAutomation } from './features/automation';
import { createBackup } from './features/backup';
import { createCalls } from './features/calls';
import { startChime } from './features/chime';
import { createContacts } from './features/contacts';
import { startLocalization } from './features/localization';
import { startMute } from './features/mute';
import { startNotificationAccess } from './features/notificationAccess';
import { startPowerStatus } from './features/power';
import { startPurchases } from './features/purchases';
import { startRepeats } from './features/repeats';
import { startSetupCheck } from './features/setupCheck';
import { startSounds } from './features/sounds';
import { createSpeech } from './features/speech';
import { startWidget } from './features/widget';
import { startPersistence } from './persistence';
import { createAlertDelivery } from './pipeline/alertDelivery';
import { startNotificationPipeline } from './pipeline/notificationPipeline';
import { createManualPlayback } from './playback/manualPlayback';
import { createPlaybackQueue } from './playback/playbackQueue';
import { startScheduler } from './scheduler';
import { createAppStore } from './store/createAppStore';
import { startDisconnectAlertSync } from './watch/disconnectAlertSync';
import { createWatchClient } from './watch/watchClient';
import { startWatchConnection } from './watch/watchConnection';

/** Creates the parts that every feature shares. */
function createContext(adapters) {
  const store = createAppStore(adapters);
  const persistence = startPersistence({ adapters, store });
  const dispatcher = createDispatcher({ adapters, store, persistence });
  const watchClient = createWatchClient(adapters);
  const playbackQueue = createPlaybackQueue({ adapters, store, watchClient });
  return {
    adapters,
    store,
    persistence,
    dispatcher,
    watchClient,
    playbackQueue,
    ...createAlertDelivery({ adapters, store, watchClient, playbackQueue }),
    scheduler: startScheduler({ adapters, store, dispatcher }),
    ...startLocalization({ adapters, store, dispatcher }),
  };
}

/** Starts each feature and returns the services that screens call. */
function startFeatures(context) {
  // Access starts first: the pipeline reads what it stores for the same event.
  const access = startNotificationAccess(context);
  const speech = createSpeech(context);
  startNotificationPipeline(context, {
    calls: createCalls(context, { speech }),
    repeats: startRepeats(context),
    speech,
  });
  startMute(context, { speech });
  startAppearance(context);
  startChime(context);
  startDisconnectAlertSync(context);

  const { appLifecycle, clipboard, clock, deviceInfo, logger, timePicker } =
    context.adapters;
  return {
    access,
    speech,
    apps: startAppList(context),
    automation: startAutomation(context),
    backup: createBackup(context),
    contacts: createContacts(context),
    persistence: context.persistence,
    playback: createManualPlayback(context),
    power: startPowerStatus(context),
    purchases: startPurchases(context),
    setupCheck: startSetupCheck(context),
    sounds: startSounds(context),
    watch: startWatchConnection(context),
    widget: startWidget(context),
    // These adapters involve no decision, so screens use them as they are.
    appLifecycle,
    clipboard,
    clock,
    deviceInfo,
    logger,
    timePicker,
  };
}

/**
 * Starts everything that works without a screen. `ready` resolves once the store
 * is hydrated and the events that were already queued have started.
 */
export function startRuntime(adapters) {
  const context = createContext(adapters);
  const services = startFeatures(context);
  const { store, getI18n, persistence, dispatcher } = context;
  const ready = persistence.hydration.then(() => {
    store.setState({ isHydrated: true });
    return dispatcher.startDispatching();
  });
  return { store, services, getI18n, ready };
}
