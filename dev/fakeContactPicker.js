export function createFakeContactPicker({ systemUi }) {
  return {
    pickContact: () => systemUi.openScreen('contactPicker'),
  };
}
