import { memoizeByReference } from './memoize';
import { DEFAULT_DISCONNECT_PATTERN_ID } from './patterns';
import { resetAppRuleReferences } from './references';

const NO_RECORDS = [];
const FREE_LIBRARY = { customPatterns: NO_RECORDS, uploadedSounds: NO_RECORDS };

// Memoized, so that a notification costs the same with any number of rules.
const disableFeature = memoizeByReference(feature => ({
  ...feature,
  enabled: false,
}));

const removeAdvancedRuleValues = memoizeByReference(appRules =>
  appRules.map(rule => ({ ...rule, keywords: NO_RECORDS, tts: false })),
);

const removePremiumRuleValues = memoizeByReference(appRules =>
  appRules.map(rule => ({
    ...resetAppRuleReferences(rule, FREE_LIBRARY),
    repeatCount: 0,
    blocked: false,
  })),
);

const removePremiumSettings = memoizeByReference(settings => ({
  ...settings,
  advancedMode: false,
  globalVibration: false,
  watchScreenTimeoutSec: null,
  disconnectPatternId: DEFAULT_DISCONNECT_PATTERN_ID,
}));

/**
 * Returns `state` without the values that need the entitlement or advanced mode.
 * Playback reads only this; the stored values stay.
 */
export const getEffectiveState = memoizeByReference(state => {
  if (state.entitlement.premium && state.settings.advancedMode) {
    return state;
  }
  const basicState = {
    ...state,
    appRules: removeAdvancedRuleValues(state.appRules),
    contactRules: NO_RECORDS,
    speech: disableFeature(state.speech),
  };
  if (state.entitlement.premium) {
    return basicState;
  }
  return {
    ...basicState,
    ...FREE_LIBRARY,
    appRules: removePremiumRuleValues(basicState.appRules),
    settings: removePremiumSettings(state.settings),
    chime: disableFeature(state.chime),
    automation: disableFeature(state.automation),
  };
});
