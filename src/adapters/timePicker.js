import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseTimeOfDay } from '../domain/timeFormat';

export const timePicker = {
  /** Resolves to the chosen `HH:mm`, or null when cancelled. `initialTime` is `HH:mm`. */
  pickTime: ({ initialTime, is24Hour }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: parseTimeOfDay(initialTime),
        is24Hour,
        onValueChange: (_event, date) => resolve(lightFormat(date, 'HH:mm')),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
};
