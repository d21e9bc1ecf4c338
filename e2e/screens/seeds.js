const {
  createSampleState,
  SAMPLE_LOCAL_TIME,
} = require('../../dev/sampleData/createSampleState');
const { SAMPLE_CONTACTS } = require('../../dev/sampleData/sampleContacts');

const START_TIME = Date.parse(`2027-01-11T${SAMPLE_LOCAL_TIME}`);

/** A seed is `{ app, device }`: stored slices and the simulator's device state. */
function extendSeed(seed, { app, device }) {
  return {
    app: { ...seed.app, ...app },
    device: { ...seed.device, ...device },
  };
}

const FRESH_INSTALL = { app: {}, device: {} };

const ACCESS_GRANTED = extendSeed(FRESH_INSTALL, {
  device: { isAccessGranted: true, isListenerConnected: true },
});

const FREE_USER = extendSeed(ACCESS_GRANTED, {
  app: { onboarding: { isComplete: true } },
});

const NEW_BUYER = extendSeed(FREE_USER, {
  app: { entitlement: { premium: true } },
  device: { purchaseState: 'purchased' },
});

const SAMPLE_USER = extendSeed(NEW_BUYER, {
  app: createSampleState(START_TIME),
  device: { watchConnectionState: 'connected', canPostNotifications: true },
});

const RESTRICTED_PHONE = extendSeed(SAMPLE_USER, {
  device: {
    isListenerConnected: false,
    isSpeechEngineInstalled: false,
    watchConnectionState: 'companionAppMissing',
    powerStatus: { canScheduleExactAlarms: false, isBatteryRestricted: true },
  },
});

const { appRules, customPatterns, history, settings, uploadedSounds } =
  SAMPLE_USER.app;
const longNameReferences = {
  packageName: 'com.example.rail',
  contactKey: SAMPLE_CONTACTS[4].contactKey,
  patternId: customPatterns[0].id,
  soundId: uploadedSounds[0].id,
};

/** Has long app, contact, pattern and sound names, and every optional control showing. */
const LONG_NAMES = extendSeed(SAMPLE_USER, {
  app: {
    customPatterns: [
      { ...customPatterns[0], name: 'Shave and a haircut, two bits, slowly' },
    ],
    uploadedSounds: [
      {
        ...uploadedSounds[0],
        name: 'Blackbirds_in_the_garden_2026-05-14_recording_final',
      },
    ],
    appRules: [
      ...appRules,
      {
        ...longNameReferences,
        enabled: true,
        repeatCount: 10,
        tts: true,
        keywords: [
          'delayed',
          'cancelled',
          'replacement bus service from the north entrance',
        ],
      },
      { packageName: 'com.example.cafe', blocked: true },
    ],
    contactRules: [
      { ...longNameReferences, ...SAMPLE_CONTACTS[4], id: 'long-name' },
    ],
    history: [
      { ...history[0], ...longNameReferences, reason: 'soundMissing' },
      ...history.slice(1, 5),
    ],
    settings: {
      ...settings,
      globalVibration: true,
      disconnectPatternId: longNameReferences.patternId,
      wakeWatchScreen: true,
      watchScreenTimeoutSec: 20,
      volumeMode: 'custom',
      delaySec: 2,
    },
    automation: {
      enabled: true,
      token: 't3f9c2b7e51a84d06b1c47e90a2d6f358',
      lastRefusal: {
        at: START_TIME,
        action: 'app.thrum.SET_APP_PATTERN',
        cause: 'unknownApp',
      },
    },
  },
  device: { uses24HourFormat: false },
});

module.exports = {
  ACCESS_GRANTED,
  extendSeed,
  FREE_USER,
  FRESH_INSTALL,
  LONG_NAMES,
  NEW_BUYER,
  RESTRICTED_PHONE,
  SAMPLE_USER,
  START_TIME,
};
