import { StyleSheet, type TextStyle } from 'react-native'

/** Makes a style once for each set of a few values. A browser then gets a class, and no style to work out at each drawing. */
export function keptStyle<
  Values extends (string | number | boolean | undefined)[],
  const Style extends TextStyle,
>(make: (...values: Values) => Style) {
  const kept = new Map<string, Style>()
  return (...values: Values): Style => {
    const key = values.join()
    const style = kept.get(key) ?? StyleSheet.create({ style: make(...values) }).style
    kept.set(key, style)
    return style
  }
}
