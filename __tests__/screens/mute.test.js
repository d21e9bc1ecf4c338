import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  getButton,
  pressButton,
  renderApp,
  renderAppOn,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';

it.each([
  ['15 minutes', 'until 12:15'],
  ['1 hour', 'until 13:00'],
  ['Until I turn it off', 'until you unmute it'],
])('shows a mute of "%s" as "%s"', async (optionName, expectedText) => {
  await renderApp();
  await pressButton('Mute');

  await pressButton(optionName);

  expect(screen.getByText('Thrum is muted')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['en', 'until Thursday, January 14, 09:30'],
  ['es', 'hasta el jueves, 14 de enero, 09:30'],
])(
  'names in %s the day on which a mute of several days ends',
  async (language, expectedText) => {
    await renderApp({
      settings: { language },
      mute: { muted: true, until: Date.parse('2027-01-14T09:30') },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('uses the 12-hour clock of the phone', async () => {
  const adapters = await createTestAdapters();
  adapters.deviceInfo.uses24HourFormat = false;
  await renderAppOn(adapters);

  await pressButton('Mute');

  expect(getButton('1 hour')).toHaveTextContent(/until 1:00 PM/);
});

it.each(['Unmute', 'Turn off mute'])('unmutes with "%s"', async buttonName => {
  await renderApp({ mute: { muted: true } });

  await pressButton(buttonName);

  expect(screen.queryByText('Thrum is muted')).toBeNull();
});

it('removes the banner when a timed mute ends', async () => {
  const { adapters } = await renderApp();
  await pressButton('Mute');
  await pressButton('15 minutes');

  await advanceClock(adapters, 15 * 60000);

  expect(screen.queryByText('Thrum is muted')).toBeNull();
});
