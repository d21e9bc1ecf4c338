import { flushMicrotasks } from './flushMicrotasks';

export function createFakePowerSettings({ eventQueue, systemUi }) {
  const powerSettings = {
    status: { canScheduleExactAlarms: true, isBatteryRestricted: false },

    getStatus: async () => ({ ...powerSettings.status }),

    async openExactAlarmSettings() {
      systemUi.openScreen('exactAlarms');
    },

    async openBatterySettings() {
      systemUi.openScreen('battery');
    },

    async setExactAlarmsAllowed(isAllowed) {
      powerSettings.status.canScheduleExactAlarms = isAllowed;
      if (isAllowed) {
        eventQueue.enqueueEvent({ type: 'scheduleInvalidated' });
      }
      await flushMicrotasks();
    },
  };
  return powerSettings;
}
