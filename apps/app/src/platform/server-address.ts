import { preferences } from './preferences'

const KEY = 'server-address'

/** Empty until the user gives it, unless the build was made for one server. */
export function serverAddress(): string {
  return preferences.get(KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? ''
}

/** Null in a browser, whose server is the one that served the page. */
export const chooseServer: ((address: string) => void) | null = (address) => preferences.set(KEY, address)
