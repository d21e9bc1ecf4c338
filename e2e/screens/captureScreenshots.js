const { test } = require('../support/fixtures');
const { openScreenState } = require('./openScreenState');
const { SCREEN_STATES } = require('./screenStates');

const MAX_PAGE_COUNT = 6;

/** Scrolls the area at the centre of the viewport by most of its height. Returns whether more than padding appeared. */
function scrollToNextPage() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (element && getComputedStyle(element).overflowY !== 'auto') {
    element = element.parentElement;
  }
  const previousOffset = element?.scrollTop;
  element?.scrollBy(0, element.clientHeight * 0.9);
  return element?.scrollTop - previousOffset > 40;
}

for (const screenState of SCREEN_STATES) {
  test(screenState.name, async ({ app, page, simulator }, { project }) => {
    await openScreenState(
      { app, page, simulator },
      screenState,
      project.metadata,
    );
    let pageNumber = 0;
    do {
      pageNumber += 1;
      await page.screenshot({
        path: `screenshots/${project.name}/${screenState.name}-${pageNumber}.png`,
      });
    } while (
      pageNumber < MAX_PAGE_COUNT &&
      (await page.evaluate(scrollToNextPage))
    );
  });
}
