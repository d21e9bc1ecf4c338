/** Mirrors the exact-alarm permission and the battery restriction in the store. */
export function startPowerStatus({ adapters, store, dispatcher }) {
  const { powerSettings } = adapters;

  dispatcher.addEventHandler(
    ['runtimeStarted', 'appResumed', 'scheduleInvalidated'],
    async () => store.setState({ power: await powerSettings.getStatus() }),
  );

  return {
    openExactAlarmSettings: () => powerSettings.openExactAlarmSettings(),
    openBatterySettings: () => powerSettings.openBatterySettings(),
  };
}
