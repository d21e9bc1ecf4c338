import { getPreset } from '../src/domain/patterns';

export const chatApp = { packageName: 'com.example.chat', label: 'Chat' };
export const mailApp = { packageName: 'com.example.mail', label: 'Mail' };
export const cafeApp = {
  packageName: 'com.example.cafe',
  label: 'Café Finder',
};

export const chatRule = { ...chatApp, enabled: true, patternId: 'triple' };
export const mailRule = { ...mailApp, enabled: true, patternId: 'long' };

export const chatNotification = {
  packageName: chatApp.packageName,
  key: 'chat-1',
  title: 'Ann',
  text: 'Lunch today?',
  category: 'msg',
  eventTime: 1,
};

export const mailNotification = {
  packageName: mailApp.packageName,
  key: 'mail-1',
  title: 'Newsletter',
  text: 'This week in gardening',
  eventTime: 1,
};

export const annContact = {
  contactKey: 'lookup-ann',
  displayName: 'Ann',
  phoneNumber: '+1 202 555 0147',
};
export const annRule = {
  ...annContact,
  id: 'contact-ann',
  patternId: 'heartbeat',
};

export const knockPattern = {
  id: 'pattern-knock',
  name: 'Knock',
  segments: [0, 260, 140, 110],
};

export const doorbellSound = {
  id: 'sound-doorbell',
  name: 'Doorbell',
  uri: 'file:///sounds/sound-doorbell',
  durationMs: 4000,
  sizeBytes: 64000,
};

export function getPresetSegments(presetId) {
  return getPreset(presetId).segments;
}
