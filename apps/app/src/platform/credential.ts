import * as SecureStore from 'expo-secure-store'
import { preferences } from './preferences'

const KEY = 'refresh-token'

/** Where the session's lasting credential is kept. */
export const credential = {
  inCookie: false,
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (refreshToken: string): Promise<void> => SecureStore.setItemAsync(KEY, refreshToken),
  forget: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
}

/** Where to note who is signed in, so that the app can open with no network. */
export const sessionNotes = preferences
