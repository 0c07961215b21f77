import Storage from 'expo-sqlite/kv-store'

/** Small values that this device keeps, read without waiting. */
export const preferences = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
  remove: (key: string): void => void Storage.removeItemSync(key),
}
