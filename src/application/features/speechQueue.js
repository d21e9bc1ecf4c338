const MAX_WAITING_TEXT_COUNT = 10;
const DOUBLE_SHAKE_WINDOW_MS = 2000;

/** Speaks texts one after another. The accelerometer runs only while it speaks. */
export function createSpeechQueue({ adapters, store }) {
  const { speechEngine, shakeDetector, clock } = adapters;
  let waitingTexts = [];
  let isSpeaking = false;
  let lastShakeTime = -Infinity;

  function stopSpeech() {
    waitingTexts = [];
    if (isSpeaking) {
      speechEngine.stop();
    }
  }

  /** One shake skips the current text; a second one stops all. */
  function handleShake() {
    const now = clock.getMonotonicTime();
    if (now - lastShakeTime <= DOUBLE_SHAKE_WINDOW_MS) {
      waitingTexts = [];
    }
    lastShakeTime = now;
    speechEngine.stop();
  }

  async function speakNextText() {
    if (await speechEngine.isCallInProgress()) {
      waitingTexts = [];
    }
    if (waitingTexts.length === 0) {
      return;
    }
    try {
      await speechEngine.speak(
        waitingTexts.shift(),
        store.getState().speech.rate,
      );
      store.setState({ isSpeechAvailable: true });
    } catch {
      store.setState({ isSpeechAvailable: false });
    }
  }

  async function speakText(text) {
    if (waitingTexts.length < MAX_WAITING_TEXT_COUNT) {
      waitingTexts.push(text);
    }
    if (isSpeaking) {
      return;
    }
    const stopShakeDetector = store.getState().speech.shakeControl
      ? shakeDetector.subscribe(handleShake)
      : null;
    isSpeaking = true;
    try {
      while (waitingTexts.length > 0) {
        await speakNextText();
      }
    } finally {
      waitingTexts = [];
      isSpeaking = false;
      stopShakeDetector?.();
    }
  }

  return { speakText, stopSpeech };
}
