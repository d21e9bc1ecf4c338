// `app` is the locator of the app, and `simulator` its driver.

const CHAT_APP = 'Burble Chat';

const getButton = (app, name) => app.getByRole('button', { name });

const pressButton = (app, name) => getButton(app, name).click();

const pressRadio = (app, name) => app.getByRole('radio', { name }).click();

const pressSwitch = (app, name) => app.getByRole('switch', { name }).click();

const openTab = (app, name) => app.getByRole('tab', { name }).click();

async function grantAccess(app, simulator) {
  await pressButton(app, 'Allow notification access');
  await simulator.answerDialog('Allow');
}

async function onboardWithPhone(app, simulator) {
  await grantAccess(app, simulator);
  await pressButton(app, 'No, just my phone');
}

async function installOnWatch(app, simulator) {
  await grantAccess(app, simulator);
  await pressButton(app, 'Yes, set up my watch');
  await pressButton(app, 'Open Play Store on watch');
  await simulator.answerDialog('Install');
}

async function onboardWithWatch(app, simulator) {
  await installOnWatch(app, simulator);
  await pressButton(app, 'Done');
}

/** Starts and ends on Home. */
async function buyPremium(app, simulator) {
  await pressButton(app, 'Upgrade');
  await pressButton(app, 'Buy Premium');
  await simulator.answerDialog('Pay');
}

/** Starts and ends on Home. */
async function setChatPattern(app, patternName) {
  await pressButton(app, CHAT_APP);
  await pressRadio(app, patternName);
  await pressButton(app, 'Back');
}

module.exports = {
  CHAT_APP,
  buyPremium,
  getButton,
  installOnWatch,
  onboardWithPhone,
  onboardWithWatch,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  setChatPattern,
};
