import { createStore } from 'zustand';

/** Returns a `systemUi` whose screens are rendered from `dialogStore`, one at a time. */
export function createDialogSystemUi() {
  const dialogStore = createStore(() => ({ dialog: null }));

  function openScreen(name, params = {}) {
    dialogStore.getState().dialog?.closeDialog(null);
    return new Promise(resolve => {
      function closeDialog(response) {
        dialogStore.setState({ dialog: null });
        resolve(response);
      }
      dialogStore.setState({ dialog: { name, params, closeDialog } });
    });
  }

  return { dialogStore, openScreen };
}
