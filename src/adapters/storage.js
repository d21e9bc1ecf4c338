import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  /** Resolves to the stored string, or null when `key` is absent. */
  getItem: key => AsyncStorage.getItem(key),

  /** Writes every string of `valuesByKey` in one transaction. */
  setMany: valuesByKey => AsyncStorage.setMany(valuesByKey),
};
