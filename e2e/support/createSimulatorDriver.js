const { expect } = require('@playwright/test');

/**
 * Drives the simulator through its visible controls, in a phone-sized viewport.
 * Each action opens the sheet and closes it again. Arguments are the visible labels.
 */
function createSimulatorDriver(page) {
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const getButton = name => panel.getByRole('button', { name, exact: true });
  const getField = label => panel.getByLabel(label, { exact: true });

  const openPanel = () =>
    page.getByRole('button', { name: 'Simulator', exact: true }).click();

  async function runInPanel(action) {
    await openPanel();
    await action();
    await getButton('Close').click();
  }

  function postWithButton(buttonName, { app, sender = 'No sender' }) {
    return runInPanel(async () => {
      if (app !== undefined) {
        await getField('App').selectOption({ label: app });
      }
      await getField('Sender').selectOption({ label: sender });
      await getButton(buttonName).click();
    });
  }

  async function changeClockWithButton(buttonName) {
    await getButton(buttonName).click();
    await expect(getButton(buttonName)).toBeEnabled();
  }

  async function reloadWithButton(buttonName) {
    await openPanel();
    await Promise.all([
      page.waitForEvent('load'),
      getButton(buttonName).click(),
    ]);
    await page.locator('main').waitFor();
  }

  return {
    panel,
    /** The status bar's playback text, such as "Watch · Heartbeat · Marimba". */
    playback: page.getByRole('status', { name: 'Playback' }),
    openPanel,
    runInPanel,

    /** Presses a button or an option of the open system dialog. */
    answerDialog: buttonName =>
      page
        .getByRole('dialog')
        .filter({ hasText: 'Simulated system screen' })
        .getByRole('button', { name: buttonName })
        .click(),

    postNotification: fields => postWithButton('Post notification', fields),

    postDownload: fields => postWithButton('Download', fields),

    postCall: fields => postWithButton('Call', fields),

    setSwitch: (label, isOn) =>
      runInPanel(() => getField(label).setChecked(isOn)),

    setWatchConnection: label =>
      runInPanel(() => getField('Connection').selectOption({ label })),

    /** Jumps to the next `localTime`, which is `HH:mm`. */
    setClock: localTime =>
      runInPanel(async () => {
        await getField('Time').fill(localTime);
        await changeClockWithButton('Set clock');
      }),

    /** `buttonName` is "+10 s", "+1 min", "+15 min" or "+1 h". */
    advanceClock: buttonName =>
      runInPanel(() => changeClockWithButton(buttonName)),

    loadSampleData: () => reloadWithButton('Load sample data'),

    resetApp: () => reloadWithButton('Reset'),
  };
}

module.exports = { createSimulatorDriver };
