import { createAlert } from '../../domain/alert';
import { getAppRule, hasPatternOrSound } from '../../domain/appRules';
import { DEFAULT_PATTERN_ID } from '../../domain/patterns';
import { getEffectiveState } from '../../domain/premium';
import { combineRules } from '../../domain/ruleResolution';
import { DEFAULT_TARGET } from '../../domain/schemas';
import { MAX_SEGMENT_MS } from '../../domain/segments';

/** Playback that the user starts on a screen. Nothing suppresses it, and only tests are logged. */
export function createManualPlayback(context) {
  const { store, playbackQueue, deliverAlert } = context;
  const getState = () => getEffectiveState(store.getState());

  function createManualAlert(source, fields) {
    return createAlert(getState(), {
      source,
      isSuppressible: false,
      ...fields,
    });
  }

  function playTest(fields) {
    const patternId = hasPatternOrSound(fields)
      ? fields.patternId
      : DEFAULT_PATTERN_ID;
    return deliverAlert(createManualAlert('test', { ...fields, patternId }));
  }

  /** Plays where `target` would, but always falls back to the phone. */
  function previewPattern(segments, target = DEFAULT_TARGET) {
    return playbackQueue.playImmediately(
      createManualAlert('preview', {
        segments,
        target: target === 'phone' ? 'phone' : 'phoneWhenDisconnected',
      }),
    );
  }

  return {
    testAppRule(packageName) {
      const appRule = getAppRule(getState().appRules, packageName);
      return playTest({
        packageName,
        ...combineRules({ contactRule: null, appRule }),
      });
    },
    testContactRule: contactRule =>
      playTest(combineRules({ contactRule, appRule: null })),
    testWatch: () => playTest({ target: 'watch' }),
    previewPattern,
    startContinuousVibration: () =>
      previewPattern([0, MAX_SEGMENT_MS], 'phone'),
    stopPlayback: playbackQueue.stopPlayback,
  };
}
