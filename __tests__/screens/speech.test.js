import { screen } from '@testing-library/react-native';
import {
  getButton,
  moveSlider,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
} from '../../test/renderApp';
import { chatRule, mailRule } from '../../test/testData';

async function openReadAloud({ isEngineInstalled = true, ...options } = {}) {
  const runtime = await renderApp({ premium: true, ...options });
  runtime.adapters.speechEngine.isEngineInstalled = isEngineInstalled;
  await openTab('Customize');
  await pressButton('Read aloud');
  return runtime;
}

it.each([
  ['Read aloud', 'enabled', true],
  ['Announce callers', 'readCalls', true],
  ['Shake control', 'shakeControl', false],
])('toggles "%s"', async (name, settingName, checked) => {
  const { store } = await openReadAloud();

  await pressSwitch(name);

  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  expect(store.getState().speech[settingName]).toBe(checked);
});

it('plays a sample at the chosen rate', async () => {
  const { adapters } = await openReadAloud();
  await moveSlider('Speech rate', 1.5);

  await pressButton('Play a sample');

  expect(adapters.speechEngine.utterances).toEqual([
    { text: 'This is how Thrum reads your notifications.', rate: 1.5 },
  ]);
});

it('shows a note without a speech engine', async () => {
  await openReadAloud({ isEngineInstalled: false });

  expect(screen.getByText('No speech engine found')).toBeOnTheScreen();
});

it('counts the apps that are read', async () => {
  await openReadAloud({ appRules: [{ ...chatRule, tts: true }, mailRule] });

  expect(getButton('Notifications')).toHaveTextContent(/From 1 app/);
});

it('links to the app list', async () => {
  await openReadAloud();

  await pressButton('Notifications');

  expect(screen.getByRole('tab', { name: 'Apps' })).toBeSelected();
});
