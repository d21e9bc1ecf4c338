import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  openTab,
  pressButton,
  pressButtonsAtOnce,
  pressRadio,
  queryButton,
  renderApp,
  runAndSettle,
} from '../../test/renderApp';
import { chatRule, knockPattern } from '../../test/testData';

const BUY_BUTTON = /^Buy Premium/;

async function openPremium(billingFields) {
  const runtime = await renderApp();
  Object.assign(runtime.adapters.billing, billingFields);
  await pressButton('Upgrade');
  return runtime;
}

function changePurchaseState({ billing, appLifecycle }, purchaseState) {
  billing.purchaseState = purchaseState;
  return runAndSettle(appLifecycle.resumeApp);
}

describe('buying', () => {
  it('shows the price from the store', async () => {
    await openPremium({ price: '€3.49' });

    expect(getButton('Buy Premium · €3.49')).toBeOnTheScreen();
  });

  it('is busy while the store is open', async () => {
    await openPremium({ purchasePremium: () => new Promise(() => {}) });

    await pressButton(BUY_BUTTON);

    expect(getButton(BUY_BUTTON)).toBeBusy();
  });

  it('starts one purchase for a double tap', async () => {
    const { adapters } = await openPremium();

    await pressButtonsAtOnce(BUY_BUTTON, BUY_BUTTON);

    expect(adapters.systemUi.openedScreens).toHaveLength(1);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'Waiting for your payment'],
    ['refused', 'No connection, try later'],
  ])('reports a %s purchase as "%s"', async (purchaseOutcome, expectedText) => {
    await openPremium({ purchaseOutcome });

    await pressButton(BUY_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the badge on Home afterwards', async () => {
    await openPremium();

    await pressButton(BUY_BUTTON);

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  it('returns to the screen that opened it, now unlocked', async () => {
    await renderApp();
    await pressButton('Chat');
    await pressButton('Read aloud');

    await pressButton(BUY_BUTTON);

    expect(getSwitch('Read aloud')).toBeOnTheScreen();
  });

  it('is not offered to an owner', async () => {
    await renderApp({ premium: true });

    await pressButton('Premium');

    expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
    expect(queryButton(BUY_BUTTON)).toBeNull();
  });
});

describe('a pending purchase', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openPremium({ purchaseOutcome: 'pending' }));
    await pressButton(BUY_BUTTON);
  });

  it('unlocks nothing', async () => {
    await pressButton('Done');

    expect(getButton('Upgrade')).toBeOnTheScreen();
  });

  it('closes the screen when it completes', async () => {
    await changePurchaseState(adapters, 'purchased');

    expect(getHeading('Thrum')).toBeOnTheScreen();
  });

  it('can be repeated after the store cancels it', async () => {
    await changePurchaseState(adapters, null);

    expect(getButton(BUY_BUTTON)).toBeOnTheScreen();
  });
});

it.each([
  ['Premium is unlocked', { purchaseState: 'purchased' }],
  ['Nothing to restore', { purchaseState: null }],
  ['No connection, try later', { isOnline: false }],
])('reports a restore as "%s"', async (expectedText, billingFields) => {
  await openPremium(billingFields);

  await pressButton('Restore purchase');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('without the entitlement', () => {
  describe.each([
    [
      'App Rule',
      () => pressButton('Chat'),
      ['Repeat', 'Read aloud', 'Keyword filter'],
    ],
    [
      'Customize',
      () => openTab('Customize'),
      [
        'Contacts',
        'Chime',
        'Read aloud',
        'Widget',
        'Automation',
        'Advanced mode',
      ],
    ],
    [
      'Settings',
      () => openTab('Settings'),
      ['Global vibration', 'Custom screen timeout', 'Disconnect pattern'],
    ],
  ])('%s', (_, openScreen, rowNames) => {
    it.each(rowNames)('opens Premium from the lock on "%s"', async rowName => {
      await renderApp({ settings: { disconnectAlert: true } });
      await openScreen();
      const lock = within(getButton(rowName)).getByLabelText('Needs Premium');

      await runAndSettle(() => fireEvent.press(lock));

      expect(getHeading('Thrum Premium')).toBeOnTheScreen();
    });
  });

  describe('a rule with a custom pattern', () => {
    let adapters;

    beforeEach(async () => {
      ({ adapters } = await renderApp({
        customPatterns: [knockPattern],
        appRules: [{ ...chatRule, patternId: knockPattern.id }],
      }));
      await pressButton('Chat');
    });

    it('shows the default preset', () => {
      expect(getRadio('Double')).toBeChecked();
    });

    it('keeps that pattern through an edit, for a later restore', async () => {
      await pressRadio('Phone');

      await changePurchaseState(adapters, 'purchased');

      expect(getRadio('Knock')).toBeChecked();
    });
  });

  it('locks a screen that is open when the purchase is refunded', async () => {
    const { adapters } = await renderApp({ premium: true });
    await openTab('Customize');
    await pressButton('Chime');

    await changePurchaseState(adapters, null);

    expect(getHeading('Needs Premium')).toBeOnTheScreen();
  });
});
