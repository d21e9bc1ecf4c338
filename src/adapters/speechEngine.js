import { NativeModules } from 'react-native';

const { ThrumSpeechEngine } = NativeModules;

export const speechEngine = {
  /** Resolves to whether the system engine initializes. */
  isAvailable: () => ThrumSpeechEngine.isAvailable(),

  /** Resolves to whether a phone or VoIP call is in progress. Ringing does not count. */
  isCallInProgress: () => ThrumSpeechEngine.isCallInProgress(),

  /** Resolves when `text` ends or is stopped. Rejects when the engine fails. */
  speak: (text, rate) => ThrumSpeechEngine.speak(text, rate),

  stop: () => ThrumSpeechEngine.stop(),
};
