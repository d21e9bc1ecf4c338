import { createAudioChannel } from './createAudioChannel';

export const UTTERANCE_DURATION_MS = 3000;

export function createFakeSpeechEngine({ clock }) {
  const audioChannel = createAudioChannel(clock);

  const speechEngine = {
    spokenTexts: [],
    utterances: [],
    isEngineInstalled: true,
    hasCallInProgress: false,

    isAvailable: async () => speechEngine.isEngineInstalled,

    isCallInProgress: async () => speechEngine.hasCallInProgress,

    async speak(text, rate) {
      if (!speechEngine.isEngineInstalled) {
        throw new Error('No speech engine is installed.');
      }
      speechEngine.spokenTexts.push(text);
      speechEngine.utterances.push({ text, rate });
      await audioChannel.startPlayback(UTTERANCE_DURATION_MS);
    },

    stop: audioChannel.stopPlayback,

    isSpeaking: audioChannel.isPlaying,

    handleProcessDeath: audioChannel.dropPlayback,
  };
  return speechEngine;
}
