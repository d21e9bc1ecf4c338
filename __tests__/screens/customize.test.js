import { screen } from '@testing-library/react-native';
import {
  getButton,
  pressButton,
  pressSwitch,
  renderTab,
} from '../../test/renderApp';
import { annRule, doorbellSound, getPresetSegments } from '../../test/testData';

function openCustomize(options) {
  return renderTab('Customize', { premium: true, ...options });
}

it.each([
  ['12 built in, 1 of your own', { uploadedSounds: [doorbellSound] }],
  ['1 person has their own vibration', { contactRules: [annRule] }],
  ['Every 60 minutes · next at 13:00', { chime: { enabled: true } }],
])('summarizes a feature as "%s"', async (expectedText, options) => {
  await openCustomize(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('previews a preset from the list of all patterns', async () => {
  const { adapters } = await openCustomize();
  await pressButton('See all 7');

  await pressButton('Urgent');

  expect(adapters.vibrator.playedSegments).toEqual([
    getPresetSegments('urgent'),
  ]);
});

it('marks the features that need advanced mode when it is switched off', async () => {
  await openCustomize();

  await pressSwitch('Advanced mode');

  expect(getButton('Contacts')).toHaveTextContent(/Needs advanced mode/);
  expect(getButton('Read aloud')).toHaveTextContent(/Needs advanced mode/);
});

it('offers to turn on advanced mode from a feature that needs it', async () => {
  await openCustomize({ settings: { advancedMode: false } });
  await pressButton('Contacts');

  await pressButton('Turn on advanced mode');

  expect(getButton('Add a contact')).toBeOnTheScreen();
});
