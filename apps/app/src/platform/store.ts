import Storage from 'expo-sqlite/kv-store'

/** Large values that this device keeps. */
export const store = {
  async get<Value>(key: string): Promise<Value | undefined> {
    const text = await Storage.getItemAsync(key)
    return text === null ? undefined : (JSON.parse(text) as Value)
  },
  set: (key: string, value: unknown): Promise<void> => Storage.setItemAsync(key, JSON.stringify(value)),
  keys: (): Promise<string[]> => Storage.getAllKeysAsync(),
  remove: (keys: string[]): Promise<void> => Storage.multiRemove(keys),
}
