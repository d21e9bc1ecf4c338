export function createFakeTimePicker({ systemUi }) {
  return {
    pickTime: ({ initialTime, is24Hour }) =>
      systemUi.openScreen('timePicker', { initialTime, is24Hour }),
  };
}
