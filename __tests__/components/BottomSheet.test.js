import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  getHeading,
  pressButton,
  pressHardwareBack,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';

it('hides the screen behind it from TalkBack', async () => {
  await renderApp();

  await pressButton('Mute');

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

it('closes on hardware back and leaves its screen open', async () => {
  await renderApp({ premium: true });
  await pressButton('Chat');
  await pressButton('Repeat');

  await pressHardwareBack();

  expect(getHeading('Chat')).toBeOnTheScreen();
});

it('closes when another screen opens', async () => {
  const { adapters } = await renderApp();
  await pressButton('Mute');

  await runAndSettle(adapters.widget.tapWidget);

  expect(screen.queryByText('Mute all vibrations')).toBeNull();
});

it('dismisses the keyboard, which would cover it', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Mute');

  expect(dismissKeyboard).toHaveBeenCalled();
});
