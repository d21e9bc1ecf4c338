import * as v from 'valibot';
import {
  chimeSchema,
  settingsSchema,
  speechSchema,
} from '../../domain/schemas';

export function createPreferenceActions(set) {
  const createUpdateAction = (sliceName, schema) => changes =>
    set(state => ({
      [sliceName]: v.parse(schema, { ...state[sliceName], ...changes }),
    }));

  function setQuietHoursEnabled(isEnabled) {
    set(({ settings, lastQuietHours }) => {
      const quietHours = {
        quietStart: settings.quietStart ?? lastQuietHours.quietStart,
        quietEnd: settings.quietEnd ?? lastQuietHours.quietEnd,
      };
      const changes = isEnabled
        ? quietHours
        : { quietStart: null, quietEnd: null };
      return {
        settings: { ...settings, ...changes },
        lastQuietHours: quietHours,
      };
    });
  }

  return {
    setQuietHoursEnabled,
    updateSettings: createUpdateAction('settings', settingsSchema),
    updateChime: createUpdateAction('chime', chimeSchema),
    updateSpeech: createUpdateAction('speech', speechSchema),
  };
}
