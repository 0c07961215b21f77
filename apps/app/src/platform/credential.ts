import * as SecureStore from 'expo-secure-store'

const KEY = 'refresh-token'

/** Where the session's lasting credential is kept. */
export const credential = {
  inCookie: false,
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (refreshToken: string): Promise<void> => SecureStore.setItemAsync(KEY, refreshToken),
  forget: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
}
