import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  getHeading,
  getRadio,
  openTab,
  postNotification,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import {
  chatNotification,
  chatRule,
  getPresetSegments,
} from '../../test/testData';

it('acceptance 7: a free user who opens the Pattern Editor gets Premium', async () => {
  await renderApp();
  await openTab('Customize');

  await pressButton('New pattern');

  expect(getHeading('Thrum Premium')).toBeOnTheScreen();
});

it('acceptance 8: an invalid pattern string shows an inline error', async () => {
  await renderApp({ premium: true });
  await openTab('Customize');
  await pressButton('New pattern');

  await enterText('Pattern string', '0,300,x');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Use only digits and commas/,
  );
});

it('acceptance 8: a saved pattern string appears in the pattern picker', async () => {
  await renderApp({ premium: true });
  await pressButton('Chat');
  await pressButton('New pattern');

  await enterText('Pattern string', '0,300,100,300');
  await pressButton('Save');

  expect(getRadio('My pattern 1')).toBeOnTheScreen();
});

it('acceptance 9: phoneWhenDisconnected vibrates the phone while the watch is off', async () => {
  const { adapters } = await renderApp({
    premium: true,
    connectionState: 'connected',
    appRules: [{ ...chatRule, target: 'watch' }],
  });
  await pressButton('Chat');
  await pressRadio('Auto');
  await runAndSettle(() =>
    adapters.watchLink.setConnectionState('disconnected'),
  );

  await postNotification(adapters, chatNotification);

  expect(adapters.vibrator.playedSegments).toEqual([
    getPresetSegments('triple'),
  ]);
});

it('acceptance 10: a 40 s sound is rejected', async () => {
  const { adapters } = await renderApp({ premium: true });
  adapters.systemUi.responses.soundPicker = {
    sourceUri: 'content://audio/1',
    fileName: 'song.mp3',
    durationMs: 40000,
    sizeBytes: 640000,
  };
  await openTab('Customize');
  await pressButton('Sounds');

  await pressButton('Upload a sound');

  expect(screen.getByText('Sound must be 30 s or shorter')).toBeOnTheScreen();
});

it('acceptance 11: a 15-minute chime vibrates at the quarter hour and is logged', async () => {
  const { adapters } = await renderApp({
    premium: true,
    startTime: Date.parse('2027-01-11T12:07'),
  });
  await openTab('Customize');
  await pressButton('Chime');
  await pressSwitch('Chime');
  await pressRadio('15 min');
  await pressButton('Back');

  await runAndSettle(() => adapters.clock.advanceTime(10 * 60000));
  await openTab('History');

  expect(adapters.vibrator.vibrations).toMatchObject([
    { time: Date.parse('2027-01-11T12:15') },
  ]);
  expect(getButton('Chime')).toHaveTextContent(/Played12:15/);
});

it('acceptance 12: buying while offline reports no connection and unlocks nothing', async () => {
  const { adapters, store } = await renderApp();
  const { entitlement } = store.getState();
  adapters.billing.isOnline = false;
  await pressButton('Upgrade');

  await pressButton('Buy Premium');

  expect(screen.getByText('No connection, try later')).toBeOnTheScreen();
  expect(store.getState().entitlement).toEqual(entitlement);
});
