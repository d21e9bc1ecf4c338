import { startTestRuntime } from '../../../test/startTestRuntime';

it('applies the stored appearance to Android at start', async () => {
  const { adapters } = await startTestRuntime({
    settings: { appearance: 'light' },
  });

  expect(adapters.systemTheme.appearance).toBe('light');
});

it('applies a changed appearance to Android', async () => {
  const { adapters, store } = await startTestRuntime();

  store.getState().updateSettings({ appearance: 'light' });

  expect(adapters.systemTheme.appearance).toBe('light');
});
