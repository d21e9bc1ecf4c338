import { DEFAULT_LANGUAGE } from '../../domain/language';

/** State that mirrors the phone or the running process and is never stored. */
export const DEFAULT_VOLATILE_STATE = {
  isHydrated: false,
  hasStorageReadError: false,
  hasStorageWriteError: false,
  isAccessGranted: false,
  isListenerConnected: false,
  lastNotificationTime: null,
  apps: [],
  /** `loading`, `loaded` or `failed`. */
  appsStatus: 'loading',
  power: { canScheduleExactAlarms: true, isBatteryRestricted: false },
  /** The language in use, with the setting `system` resolved. */
  language: DEFAULT_LANGUAGE,
  is24HourFormat: true,
  isSpeechAvailable: true,
  isPurchasePending: false,
  /** `{ segments, startTime }` while a pattern plays. */
  playback: null,
  previewSoundId: null,
};
