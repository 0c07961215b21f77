import { type FontSource, useFonts } from 'expo-font'

/** True once the fonts have come, or failed to. */
export function useFontsSettled(files: Record<string, FontSource>): boolean {
  const [loaded, error] = useFonts(files)
  return loaded || error !== null
}
