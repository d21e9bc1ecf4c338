import {
  createTestAdapters,
  startRuntimeOn,
  startTestRuntime,
} from '../../../test/startTestRuntime';

async function startWithoutExactAlarms() {
  const adapters = await createTestAdapters();
  adapters.powerSettings.status.canScheduleExactAlarms = false;
  return startRuntimeOn(adapters);
}

it('reads the exact-alarm permission on start', async () => {
  const { store } = await startWithoutExactAlarms();

  expect(store.getState().power.canScheduleExactAlarms).toBe(false);
});

it.each([
  ['the app resumes', ({ appLifecycle }) => appLifecycle.resumeApp()],
  [
    'Android reports it',
    ({ powerSettings }) => powerSettings.setExactAlarmsAllowed(true),
  ],
])(
  'reads the exact-alarm permission again when %s',
  async (_description, reportChange) => {
    const { adapters, store } = await startWithoutExactAlarms();
    adapters.powerSettings.status.canScheduleExactAlarms = true;

    await reportChange(adapters);

    expect(store.getState().power.canScheduleExactAlarms).toBe(true);
  },
);

it.each([
  ['openExactAlarmSettings', 'exactAlarms'],
  ['openBatterySettings', 'battery'],
])('%s opens the system screen %s', async (methodName, name) => {
  const { adapters, services } = await startTestRuntime();

  await services.power[methodName]();

  expect(adapters.systemUi.openedScreens).toMatchObject([{ name }]);
});
