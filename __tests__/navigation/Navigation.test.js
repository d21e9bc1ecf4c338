import {
  getHeading,
  openTab,
  pressButton,
  pressHardwareBack,
  renderApp,
  renderAppOn,
  runAndSettle,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';

describe('the locked widget', () => {
  it('opens Premium in a running app', async () => {
    const { adapters } = await renderApp();

    await runAndSettle(adapters.widget.tapWidget);

    expect(getHeading('Thrum Premium')).toBeOnTheScreen();
  });

  it('opens Premium above Home on a cold start', async () => {
    const adapters = await createTestAdapters();
    adapters.appLifecycle.initialUrl = 'thrum://premium';
    await renderAppOn(adapters);

    await pressButton('Close');

    expect(getHeading('Thrum')).toBeOnTheScreen();
  });

  it('closes Premium when onboarding advances below it', async () => {
    const { adapters } = await renderApp({
      isAccessGranted: false,
      onboarding: {},
    });
    await runAndSettle(adapters.widget.tapWidget);

    await runAndSettle(adapters.notificationListener.grantAccess);

    expect(getHeading('Do you wear a smartwatch?')).toBeOnTheScreen();
  });
});

it('ignores an unknown URL', async () => {
  const { adapters } = await renderApp();

  await runAndSettle(() => adapters.appLifecycle.openUrl('thrum://other'));

  expect(getHeading('Thrum')).toBeOnTheScreen();
});

it.each([
  ['a pushed screen', () => pressButton('Chat')],
  ['another tab', () => openTab('History')],
])('returns to Home from %s on hardware back', async (_, leaveHome) => {
  await renderApp();
  await leaveHome();

  await pressHardwareBack();

  expect(getHeading('Thrum')).toBeOnTheScreen();
});
