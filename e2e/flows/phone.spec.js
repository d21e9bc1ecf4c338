const { expect, test } = require('../support/fixtures');
const {
  CHAT_APP,
  getButton,
  onboardWithPhone,
  openTab,
  setChatPattern,
} = require('./steps');

test('keeps a rule and its history event across a reload', async ({
  app,
  page,
  simulator,
}) => {
  await onboardWithPhone(app, simulator);
  await setChatPattern(app, 'Heartbeat');
  await simulator.postNotification({ app: CHAT_APP });
  await openTab(app, 'History');
  await expect(getButton(app, 'Played')).toContainText('Heartbeat · Phone');

  await page.reload();

  await expect(getButton(app, CHAT_APP)).toContainText('Heartbeat · Phone');
  await openTab(app, 'History');
  await expect(getButton(app, 'Played')).toContainText(CHAT_APP);
});

test('sets the delay by dragging its slider', async ({
  app,
  page,
  simulator,
}) => {
  await onboardWithPhone(app, simulator);
  await openTab(app, 'Settings');
  const slider = app.getByRole('slider', { name: 'Delay' });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + 5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(app.getByText('5 s', { exact: true })).toBeVisible();
});
