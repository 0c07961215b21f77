import Storage from 'expo-sqlite/kv-store'

/** Small settings of this device. Nothing personal goes here. */
export const preferences = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
}
