const MAX_WAITING_TEXT_COUNT = 10;
const DOUBLE_SHAKE_WINDOW_MS = 2000;

/** Speaks texts one after another. The accelerometer runs only while it speaks. */
export function createSpeechQueue({ adapters, store }) {
  const { speechEngine, shakeDetector, clock } = adapters;
  let waitingEntries = [];
  let isSpeaking = false;
  let lastShakeTime = -Infinity;

  function stopSpeech() {
    waitingEntries = [];
    if (isSpeaking) {
      speechEngine.stop();
    }
  }

  /** One shake skips the current text; a second one stops all. */
  function handleShake() {
    const now = clock.getMonotonicTime();
    if (now - lastShakeTime <= DOUBLE_SHAKE_WINDOW_MS) {
      waitingEntries = [];
    }
    lastShakeTime = now;
    speechEngine.stop();
  }

  async function speakNextEntry() {
    const isCallInProgress = await speechEngine.isCallInProgress();
    // `stopSpeech` can have emptied the queue in the meantime.
    const entry = waitingEntries.shift();
    if (isCallInProgress || !entry?.canSpeak()) {
      return;
    }
    try {
      await speechEngine.speak(entry.text, store.getState().speech.rate);
      store.setState({ isSpeechAvailable: true });
    } catch {
      store.setState({ isSpeechAvailable: false });
    }
  }

  async function speakWaitingEntries() {
    const stopShakeDetector = store.getState().speech.shakeControl
      ? shakeDetector.subscribe(handleShake)
      : null;
    isSpeaking = true;
    try {
      while (waitingEntries.length > 0) {
        await speakNextEntry();
      }
    } finally {
      waitingEntries = [];
      isSpeaking = false;
      stopShakeDetector?.();
    }
  }

  /**
   * Speaks `text` if `canSpeak()` is true when it is dequeued. The call that starts
   * the queue resolves when it is empty; the others resolve at once.
   */
  async function enqueueText(text, canSpeak) {
    if (waitingEntries.length < MAX_WAITING_TEXT_COUNT) {
      waitingEntries.push({ text, canSpeak });
    }
    if (!isSpeaking) {
      await speakWaitingEntries();
    }
  }

  function speakImmediately(text) {
    stopSpeech();
    return enqueueText(text, () => true);
  }

  return { enqueueText, speakImmediately, stopSpeech };
}
