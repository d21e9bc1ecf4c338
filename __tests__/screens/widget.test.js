import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  renderScreen,
  runAndSettle,
} from '../../test/renderApp';

function openWidget() {
  return renderScreen('Customize', 'Widget', { premium: true });
}

it('asks the launcher to add the widget', async () => {
  const { adapters } = await openWidget();

  await pressButton('Add to home screen');

  expect(adapters.systemUi.openedScreens).toMatchObject([
    { name: 'widgetPin' },
  ]);
});

it('points to the manual steps when the launcher cannot add it', async () => {
  const { adapters } = await openWidget();
  adapters.widget.canPin = false;

  await pressButton('Add to home screen');

  expect(screen.getByText(/Follow the steps above/)).toBeOnTheScreen();
});

it('shows a mute from the widget on Home', async () => {
  const { adapters } = await renderApp({ premium: true });

  await runAndSettle(adapters.widget.tapWidget);

  expect(screen.getByText('Thrum is muted')).toBeOnTheScreen();
});
