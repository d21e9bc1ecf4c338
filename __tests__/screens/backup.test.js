import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  openTab,
  pressButton,
  renderScreen,
} from '../../test/renderApp';
import { cafeApp, chatRule, mailRule } from '../../test/testData';

const backup = {
  format: 'thrum-backup',
  version: 1,
  appRules: [mailRule, cafeApp],
  contactRules: [],
  customPatterns: [],
  settings: {},
  chime: {},
  speech: {},
};
const backupText = JSON.stringify(backup);

function openBackup(appRules = [chatRule]) {
  return renderScreen('Settings', 'Backup', { appRules });
}

function openFile({ systemUi }, text) {
  systemUi.responses.backupOpen = text;
  return pressButton('Import');
}

async function returnToHome() {
  await pressButton('Back');
  await openTab('Apps');
}

it('says that uploaded sounds are left out', async () => {
  await openBackup();

  expect(getHeading('Left out')).toBeOnTheScreen();
  expect(screen.getByText('Uploaded sounds')).toBeOnTheScreen();
});

describe('Export', () => {
  it('confirms a saved file', async () => {
    const { adapters } = await openBackup();
    adapters.systemUi.responses.backupSave = true;

    await pressButton('Export');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('confirms nothing when it is cancelled', async () => {
    await openBackup();

    await pressButton('Export');

    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  it('writes a file that brings the rules to a fresh install', async () => {
    const oldPhone = await openBackup();
    await pressButton('Export');
    const [{ params }] = oldPhone.adapters.systemUi.openedScreens;
    screen.unmount();
    const newPhone = await openBackup([]);

    await openFile(newPhone.adapters, params.text);
    await pressButton('Replace');
    await returnToHome();

    expect(getButton('Chat')).toHaveTextContent(/Triple/);
  });
});

describe('Import', () => {
  it('shows what it will replace', async () => {
    const { adapters } = await openBackup();

    await openFile(adapters, backupText);

    expect(screen.getByText('1 now, 2 after the import')).toBeOnTheScreen();
  });

  it('changes nothing after Cancel', async () => {
    const { adapters } = await openBackup();
    await openFile(adapters, backupText);

    await pressButton('Cancel');
    await returnToHome();

    expect(getButton('Chat')).toHaveTextContent(/Triple/);
  });

  it.each([
    [/not a Thrum backup/, '{"name":"other"}'],
    [/not saved as UTF-8/, backupText.replace('é', '\ufffd')],
    [/damaged or incomplete/, backupText.slice(0, -9)],
    [
      /damaged at “settings.delaySec”/,
      JSON.stringify({ ...backup, settings: { delaySec: 99 } }),
    ],
    [/from a newer Thrum/, JSON.stringify({ ...backup, version: 2 })],
    [/larger than 5 MB/, backupText.padEnd(5 * 1024 * 1024 + 1)],
  ])('refuses a file as %s', async (expectedCause, text) => {
    const { adapters } = await openBackup();

    await openFile(adapters, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause);
  });
});
