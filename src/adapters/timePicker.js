import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';

// The picker needs a date. This one has no daylight-saving gap in any zone.
const REFERENCE_DATE = '2025-01-15';

export const timePicker = {
  /** Resolves to the chosen `HH:mm`, or null when cancelled. `initialTime` is `HH:mm`. */
  pickTime: ({ initialTime, is24Hour }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: new Date(`${REFERENCE_DATE}T${initialTime}:00`),
        is24Hour,
        onValueChange: (_event, date) => resolve(lightFormat(date, 'HH:mm')),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
