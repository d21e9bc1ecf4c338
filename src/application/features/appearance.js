/** Makes the views that Android draws follow the appearance setting. */
export function startAppearance({ adapters, store, dispatcher }) {
  dispatcher.addStateHandler(
    state => [state.settings.appearance],
    () =>
      adapters.systemTheme.setAppearance(store.getState().settings.appearance),
  );
}
