/**
 * Stands in for Android's own screens. docs/preview.md lists each screen's name,
 * parameters and response. A null response means that the user cancelled.
 */
export function createFakeSystemUi() {
  const systemUi = {
    openedScreens: [],
    responses: {},

    async openScreen(name, params = {}) {
      systemUi.openedScreens.push({ name, params });
      return systemUi.responses[name] ?? null;
    },
  };
  return systemUi;
}
