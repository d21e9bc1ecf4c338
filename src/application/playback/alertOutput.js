import {
  applyWatchFallback,
  failAlert,
  isSettled,
  removeSound,
  suppressAlert,
} from '../../domain/alert';
import { getEffectiveState } from '../../domain/premium';
import { createVibrateMessage } from '../../domain/watchMessages';
import { adaptAlertToWatch } from '../../domain/watchModes';
import { applyCurrentSuppression } from '../pipeline/suppressionCheck';

/** Starts and stops alerts on the phone's vibrator and on the watch. */
export function createAlertOutput(context) {
  const { adapters, store, watchClient } = context;
  const { vibrator, logger } = adapters;
  let mayWatchBePlaying = false;

  async function startOnPhone(alert) {
    try {
      await vibrator.vibrate(alert.segments);
      return { ...alert, outcome: 'played' };
    } catch (error) {
      logger.logError('vibrator.vibrate failed', error);
      return failAlert(alert, 'vibratorFailed');
    }
  }

  async function startOnWatch(alert) {
    const { settings } = getEffectiveState(store.getState());
    const watchAlert = adaptAlertToWatch(alert, settings);
    mayWatchBePlaying = true;
    const reply = await watchClient.sendVibration(
      createVibrateMessage(watchAlert, settings),
    );
    if (reply?.result === 'sleepMode') {
      return suppressAlert(alert, 'watchSleepMode');
    }
    if (reply?.result !== 'ok') {
      return startAlert(applyWatchFallback(alert));
    }
    if (!reply.soundError) {
      return { ...watchAlert, outcome: 'played' };
    }
    const soundlessAlert = { ...removeSound(alert), reason: reply.soundError };
    const hasVibrated = alert.segments.length > 0;
    return hasVibrated
      ? { ...soundlessAlert, outcome: 'played' }
      : startAlert(soundlessAlert);
  }

  /** Resolves to the settled alert. Every attempt follows a wait, so it checks suppression again. */
  async function startAlert(uncheckedAlert) {
    const alert = applyCurrentSuppression(context, uncheckedAlert);
    if (isSettled(alert)) {
      return alert;
    }
    return alert.device === 'phone' ? startOnPhone(alert) : startOnWatch(alert);
  }

  function stopAlert() {
    vibrator.cancel();
    if (mayWatchBePlaying) {
      mayWatchBePlaying = false;
      watchClient.stopVibration();
    }
  }

  return { startAlert, stopAlert };
}
