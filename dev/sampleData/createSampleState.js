import { createSampleHistory } from './createSampleHistory';
import { getAppLabel } from './sampleApps';
import { SAMPLE_CONTACTS } from './sampleContacts';

/** After the newest history event, outside quiet hours and 19 minutes before a chime. */
export const SAMPLE_LOCAL_TIME = '09:41';

const CUSTOM_PATTERN = {
  id: 'sample-pattern',
  name: 'Secret knock',
  segments: [0, 260, 140, 110, 90, 110, 120, 260, 420, 240, 130, 240],
};

const UPLOADED_SOUND = {
  id: 'sample-sound',
  name: 'Garden birds',
  uri: 'file:///data/user/0/app.thrum/files/sounds/sample-sound',
  durationMs: 2400,
  sizeBytes: 38912,
};

const APP_RULES = [
  {
    packageName: 'com.example.messages',
    patternId: 'heartbeat',
    repeatCount: 2,
    repeatIntervalSec: 60,
  },
  { packageName: 'com.example.chat', patternId: 'double', soundId: 'marimba' },
  { packageName: 'com.example.calendar', patternId: 'rising', target: 'watch' },
  { packageName: 'com.example.doorbell', patternId: 'urgent', target: 'phone' },
].map(rule => ({
  ...rule,
  label: getAppLabel(rule.packageName),
  enabled: true,
}));

const CONTACT_RULES = [
  { patternId: CUSTOM_PATTERN.id, soundId: UPLOADED_SOUND.id },
  { patternId: 'triple' },
  { patternId: 'long', callSoundId: 'bell' },
].map((rule, index) => ({
  ...rule,
  ...SAMPLE_CONTACTS[index],
  id: `sample-contact-rule-${index + 1}`,
}));

/** Returns the stored slices of a Premium user. Hydration fills in the omitted fields. */
export function createSampleState(now) {
  return {
    onboarding: { isComplete: true },
    entitlement: { premium: true },
    watch: { connectionState: 'connected' },
    settings: {
      quietStart: '22:00',
      quietEnd: '07:00',
      screenOnMode: 'short',
      chargingMode: 'none',
      disconnectAlert: true,
    },
    chime: { enabled: true, intervalMin: 30, patternId: 'tap' },
    appRules: APP_RULES,
    contactRules: CONTACT_RULES,
    customPatterns: [CUSTOM_PATTERN],
    uploadedSounds: [UPLOADED_SOUND],
    history: createSampleHistory(now),
  };
}
