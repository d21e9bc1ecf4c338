export function createFakePowerSettings({ systemUi }) {
  const powerSettings = {
    status: { canScheduleExactAlarms: true, isBatteryRestricted: false },

    getStatus: async () => ({ ...powerSettings.status }),

    async openExactAlarmSettings() {
      systemUi.openScreen('exactAlarms');
    },

    async openBatterySettings() {
      systemUi.openScreen('battery');
    },
  };
  return powerSettings;
}
