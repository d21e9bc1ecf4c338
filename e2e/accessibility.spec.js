const {
  openScreenState,
  waitForAnimations,
} = require('./screens/openScreenState');
const { SCREEN_STATES } = require('./screens/screenStates');
const { findSeriousViolations } = require('./support/findSeriousViolations');
const { expect, test } = require('./support/fixtures');

test.describe.configure({ mode: 'parallel' });

for (const screenState of SCREEN_STATES) {
  test(`${screenState.name} has no serious axe finding in either theme`, async ({
    app,
    page,
    simulator,
  }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openScreenState({ app, page, simulator }, screenState, {
      language: 'en',
      appearance: 'system',
    });

    const darkViolations = await findSeriousViolations(page);
    await page.emulateMedia({ colorScheme: 'light' });
    await waitForAnimations(page);
    const lightViolations = await findSeriousViolations(page);

    expect({ darkViolations, lightViolations }).toEqual({
      darkViolations: [],
      lightViolations: [],
    });
  });
}
