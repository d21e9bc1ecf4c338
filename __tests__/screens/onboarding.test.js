import { screen } from '@testing-library/react-native';
import {
  getHeading,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';

const DENIED_TITLE = 'Thrum can’t work without access';

describe('notification access', () => {
  const renderFreshInstall = () =>
    renderApp({ isAccessGranted: false, onboarding: {} });

  it('opens the system settings', async () => {
    const { adapters } = await renderFreshInstall();

    await pressButton('Allow notification access');

    expect(adapters.systemUi.openedScreens).toMatchObject([
      { name: 'notificationAccess' },
    ]);
  });

  it('shows a banner after a return without access', async () => {
    const { adapters } = await renderFreshInstall();
    await pressButton('Allow notification access');

    await runAndSettle(adapters.appLifecycle.resumeApp);

    expect(screen.getByRole('alert', { name: DENIED_TITLE })).toBeOnTheScreen();
  });

  it('shows no banner after a return from anywhere but the settings', async () => {
    const { adapters } = await renderFreshInstall();

    await runAndSettle(adapters.appLifecycle.resumeApp);

    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  it('checks again on return, before the listener has connected', async () => {
    const { adapters } = await renderFreshInstall();
    await pressButton('Allow notification access');
    adapters.notificationListener.isAccessGranted = () => true;

    await runAndSettle(adapters.appLifecycle.resumeApp);

    expect(getHeading('Do you wear a smartwatch?')).toBeOnTheScreen();
  });
});

describe('watch question', () => {
  it('leads to the install steps after Yes', async () => {
    await renderApp({ onboarding: {} });

    await pressButton('Yes, set up my watch');

    expect(screen.getByText(/No app appears on the watch/)).toBeOnTheScreen();
  });

  it.each([
    ['notPaired', 'Skip for now'],
    ['connected', 'Done'],
  ])(
    'leaves the setup of a %s watch with "%s"',
    async (connectionState, buttonName) => {
      await renderApp({ onboarding: {}, connectionState });
      await pressButton('Yes, set up my watch');

      await pressButton(buttonName);

      expect(getHeading('No vibrations yet')).toBeOnTheScreen();
    },
  );
});
