import {
  createTestAdapters,
  startRuntimeOn,
  startTestRuntime,
} from '../../../test/startTestRuntime';

it.each([
  ['system', 'de'],
  ['fr', 'fr'],
])(
  'starts a German phone with the setting %s in %s',
  async (language, expectedLanguage) => {
    const adapters = await createTestAdapters({ settings: { language } });
    adapters.deviceInfo.languageTags = ['de-AT'];

    const { getI18n } = await startRuntimeOn(adapters);

    expect(getI18n().language).toBe(expectedLanguage);
  },
);

it('applies a changed setting at once', async () => {
  const { getI18n, store } = await startTestRuntime();

  store.getState().updateSettings({ language: 'es' });

  expect(getI18n().language).toBe('es');
});

it('follows the phone when the app resumes', async () => {
  const { adapters, store } = await startTestRuntime();
  Object.assign(adapters.deviceInfo, {
    languageTags: ['pt-BR'],
    uses24HourFormat: false,
  });

  await adapters.appLifecycle.resumeApp();

  expect(store.getState()).toMatchObject({
    language: 'pt-BR',
    is24HourFormat: false,
  });
});
