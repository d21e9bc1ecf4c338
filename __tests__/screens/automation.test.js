import { screen } from '@testing-library/react-native';
import { ACTIONS } from '../../src/domain/automationCommand';
import {
  advanceClock,
  pressButton,
  pressSwitch,
  renderScreen,
  runAndSettle,
} from '../../test/renderApp';

const TOKEN = 'stored-token';

function openAutomation(automation = { enabled: true, token: TOKEN }) {
  return renderScreen('Customize', 'Automation', { premium: true, automation });
}

describe('token', () => {
  it('appears when automation is switched on', async () => {
    const { store } = await openAutomation({});

    await pressSwitch('Allow automation');

    expect(
      screen.getByText(store.getState().automation.token),
    ).toBeOnTheScreen();
  });

  it('is copied to the clipboard', async () => {
    const { adapters } = await openAutomation();

    await pressButton('Copy: Your token');

    expect(adapters.clipboard.text).toBe(TOKEN);
  });

  it('is replaced after confirmation', async () => {
    await openAutomation();

    await pressButton('Create a new token');
    await pressButton('Replace');

    expect(screen.queryByText(TOKEN)).toBeNull();
  });

  it('is kept after Cancel', async () => {
    await openAutomation();

    await pressButton('Create a new token');
    await pressButton('Cancel');

    expect(screen.getByText(TOKEN)).toBeOnTheScreen();
  });
});

describe('command reference', () => {
  it('lists every action', async () => {
    await openAutomation();

    const missingActions = Object.values(ACTIONS).filter(
      action => screen.queryByText(action) === null,
    );

    expect(missingActions).toEqual([]);
  });

  it('copies an action', async () => {
    const { adapters } = await openAutomation();

    await pressButton(`Copy: ${ACTIONS.mute}`);

    expect(adapters.clipboard.text).toBe(ACTIONS.mute);
  });
});

describe('test command', () => {
  it.each([
    ['Command received. Played on your phone', true],
    ['Command refused. Automation was off', false],
  ])('reports "%s"', async (expectedText, enabled) => {
    await openAutomation({ enabled, token: TOKEN });

    await pressButton('Send a test command');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a broadcast that never arrives', async () => {
    const { adapters } = await openAutomation();
    adapters.automationSender.sendBroadcast = async () => {};

    await pressButton('Send a test command');
    await advanceClock(adapters, 15000);

    expect(screen.getByText(/^The command did not arrive/)).toBeOnTheScreen();
  });
});

it.each([
  ['The token was wrong or missing', { token: 'outdated-token' }],
  [/“minutes” must be a whole number/, { token: TOKEN, minutes: 'soon' }],
])('shows the last refusal as %s', async (expectedText, extras) => {
  const { adapters } = await openAutomation();

  await runAndSettle(() =>
    adapters.automationSender.sendBroadcast(ACTIONS.mute, extras),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
