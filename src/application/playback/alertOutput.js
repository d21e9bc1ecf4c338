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
import { createPlaybackTimer } from './playbackTimer';

/** Starts and stops alerts on the phone's vibrator and on the watch. */
export function createAlertOutput(context) {
  const { adapters, store, watchClient } = context;
  const { vibrator, logger } = adapters;
  const timer = createPlaybackTimer(context);
  let mayWatchBePlaying = false;

  function markAsPlayed(alert, playbackId) {
    const playbackEnd = timer.waitForEnd(alert, playbackId);
    return { ...alert, outcome: 'played', playbackEnd };
  }

  async function startOnPhone(alert, playbackId) {
    try {
      await vibrator.vibrate(alert.segments);
      return markAsPlayed(alert, playbackId);
    } catch (error) {
      logger.logError('vibrator.vibrate failed', error);
      return failAlert(alert, 'vibratorFailed');
    }
  }

  async function startOnWatch(alert, playbackId) {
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
      const isObsoletePreview =
        alert.source === 'preview' && timer.isInterrupted(playbackId);
      return isObsoletePreview
        ? failAlert(alert, 'watchUnreachable')
        : startAlert(applyWatchFallback(alert));
    }
    if (!reply.soundError) {
      return markAsPlayed(watchAlert, playbackId);
    }
    const soundlessAlert = { ...removeSound(alert), reason: reply.soundError };
    const hasVibrated = alert.segments.length > 0;
    return hasVibrated
      ? markAsPlayed(soundlessAlert, playbackId)
      : startAlert(soundlessAlert);
  }

  /** Resolves to the settled alert. Every attempt follows a wait, so it checks suppression again. */
  async function startAlert(uncheckedAlert) {
    const alert = applyCurrentSuppression(context, uncheckedAlert);
    if (isSettled(alert)) {
      return alert;
    }
    const playbackId = timer.interruptPlayback();
    return alert.device === 'phone'
      ? startOnPhone(alert, playbackId)
      : startOnWatch(alert, playbackId);
  }

  function stopAlert() {
    timer.interruptPlayback();
    vibrator.cancel();
    if (mayWatchBePlaying) {
      mayWatchBePlaying = false;
      watchClient.stopVibration();
    }
  }

  return { startAlert, stopAlert };
}
