import { findEnabledAppRule } from '../../domain/appRules';
import { findContactRuleByKey } from '../../domain/contactRules';
import { getSenderName } from '../../domain/notification';
import { getEffectiveState } from '../../domain/premium';
import { createSpeechText, simplifyForSpeech } from '../../domain/speechText';
import { findCurrentSuppression } from '../pipeline/suppressionCheck';
import { createSpeechQueue } from './speechQueue';

/** Decides what is read aloud after an alert's vibration has ended. */
export function createSpeech(context) {
  const { adapters, store, translateText } = context;
  const { enqueueText, speakImmediately, stopSpeech } =
    createSpeechQueue(context);
  const getState = () => getEffectiveState(store.getState());

  function canSpeak(alert) {
    return (
      getState().speech.enabled &&
      findCurrentSuppression(context, alert) === null
    );
  }

  async function readNotification(alert, notification) {
    const appRule = findEnabledAppRule(getState().appRules, alert.packageName);
    if (appRule?.tts && canSpeak(alert)) {
      await enqueueText(createSpeechText(appRule.label, notification), () =>
        canSpeak(alert),
      );
    }
  }

  async function announceCaller(alert, notification) {
    const { speech, contactRules } = getState();
    if (speech.readCalls && canSpeak(alert)) {
      const contactRule = findContactRuleByKey(contactRules, alert.contactKey);
      const name = simplifyForSpeech(
        contactRule?.displayName ?? getSenderName(notification) ?? '',
      );
      await speakImmediately(
        name === ''
          ? translateText('speech.unknownCaller')
          : translateText('speech.caller', { name }),
      );
    }
  }

  async function refreshAvailability() {
    store.setState({
      isSpeechAvailable: await adapters.speechEngine.isAvailable(),
    });
  }

  return {
    readNotification,
    announceCaller,
    speakSample: () => speakImmediately(translateText('speech.sample')),
    stopSpeech,
    refreshAvailability,
  };
}
