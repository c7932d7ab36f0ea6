import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android can write a value of over 2 MB but never read it back, so keep each one small. */
export const keyValue = {
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),

  set: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(key, value),

  async remove(keys: string[]): Promise<void> {
    // Android refuses an empty list.
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },

  keys: async (): Promise<string[]> => [...(await AsyncStorage.getAllKeys())],
};
