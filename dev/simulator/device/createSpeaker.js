const SOUND_URLS = import.meta.glob('./sound_*.wav', {
  base: '../../../android/shared/res/raw',
  eager: true,
  import: 'default',
});

// The sample files hold no audio, so every upload plays this sound.
const UPLOAD_SOUND_URL = SOUND_URLS['./sound_sparkle.wav'];

// A sound was replaced before it started, or the page has had no user gesture yet.
const EXPECTED_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/** Plays one sound at a time through the computer's speaker. */
export function createSpeaker() {
  const audio = new Audio();

  return {
    async playSound(soundId, volumePercent) {
      audio.src = SOUND_URLS[`./sound_${soundId}.wav`] ?? UPLOAD_SOUND_URL;
      audio.volume = (volumePercent ?? 100) / 100;
      try {
        await audio.play();
      } catch (error) {
        if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
          throw error;
        }
      }
    },

    stopSound: () => audio.pause(),
  };
}
