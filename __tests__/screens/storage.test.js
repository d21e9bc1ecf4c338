import { screen } from '@testing-library/react-native';
import { getStorageKey } from '../../src/domain/storedSlices';
import {
  getButton,
  getRadio,
  openTab,
  pressButton,
  pressRadio,
  renderAppOn,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';
import { chatRule } from '../../test/testData';

let adapters;

beforeEach(async () => {
  adapters = await createTestAdapters({ appRules: [chatRule] });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await renderAppOn(adapters);
    adapters.storage.failsWrites = true;
    await pressButton('Chat');
    await pressRadio('Long');
  });

  it('shows a banner on the open screen', () => {
    expect(screen.getByText('Changes are not saved')).toBeOnTheScreen();
  });

  it('keeps the change on screen', () => {
    expect(getRadio('Long')).toBeChecked();
  });

  it('removes the banner when Try again succeeds', async () => {
    adapters.storage.failsWrites = false;

    await pressButton('Try again');

    expect(screen.queryByText('Changes are not saved')).toBeNull();
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    adapters.storage.unreadableKeys.add(getStorageKey('appRules'));
    await renderAppOn(adapters);
  });

  it('shows a banner', () => {
    expect(screen.getByText('Some data didn’t load')).toBeOnTheScreen();
  });

  it('shows the data when Try again succeeds', async () => {
    adapters.storage.unreadableKeys.clear();

    await pressButton('Try again');

    expect(getButton('Chat')).toHaveTextContent(/Triple/);
  });

  it('disables Backup', async () => {
    await openTab('Settings');

    await pressButton('Backup');

    expect(getButton('Export')).toBeDisabled();
    expect(getButton('Import')).toBeDisabled();
  });
});

describe('after reading a corrupt value', () => {
  beforeEach(async () => {
    adapters.storage.values.set(getStorageKey('appRules'), '{"truncated');
    await renderAppOn(adapters);
  });

  it('shows a banner', () => {
    expect(screen.getByText('Some data was damaged')).toBeOnTheScreen();
  });

  it('removes the banner on OK', async () => {
    await pressButton('OK');

    expect(screen.queryByText('Some data was damaged')).toBeNull();
  });
});
