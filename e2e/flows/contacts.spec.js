const { expect, test } = require('../support/fixtures');
const {
  buyPremium,
  getButton,
  onboardWithPhone,
  openTab,
  pressButton,
  pressRadio,
} = require('./steps');

const CONTACT_NAME = 'Priya Raman';

async function swipeLeft(row) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 12 });
  await mouse.up();
}

test.beforeEach(async ({ app, simulator }) => {
  await onboardWithPhone(app, simulator);
  await buyPremium(app, simulator);
  await openTab(app, 'Customize');
  await pressButton(app, 'Contacts');
  await pressButton(app, 'Add a contact');
  await simulator.answerDialog(CONTACT_NAME);
  await pressRadio(app, 'Urgent');
  await pressButton(app, 'Back');
});

test('deletes a contact with a swipe', async ({ app }) => {
  await swipeLeft(getButton(app, CONTACT_NAME));

  await expect(
    app.getByRole('heading', { name: 'Feel who is writing' }),
  ).toBeVisible();
});

test('restores a swiped contact and its pattern with Undo', async ({ app }) => {
  await swipeLeft(getButton(app, CONTACT_NAME));

  await pressButton(app, 'Undo');

  await expect(getButton(app, CONTACT_NAME)).toContainText('Urgent');
});
