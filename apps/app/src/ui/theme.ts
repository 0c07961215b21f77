import { createContext, use } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'

const light = {
  page: '#F6F5F1',
  card: '#FFFFFF',
  border: '#E3E1DA',
  control: '#C9C7BE',
  hover: '#F1F0EB',
  text: '#1B2321',
  muted: '#5C6663',
  accent: '#123F3A',
  onAccent: '#FFFFFF',
  tint: '#E2EBE8',
  /** Behind a drawing, which is made for a light ground in either theme. */
  paper: '#F6F5F1',
  scrim: 'rgba(27, 35, 33, 0.45)',
  /** Colour means status. `text` reads on `tint`, and `solid` fills bars and dots. */
  tones: {
    green: { text: '#17603A', tint: '#E2F4E8', solid: '#BBE3C8' },
    amber: { text: '#7A4B00', tint: '#FDF0D2', solid: '#E9A620' },
    blue: { text: '#1F4C9A', tint: '#E1EBFB', solid: '#3B72D3' },
    grey: { text: '#454C4A', tint: '#E9E8E4', solid: '#565E5B' },
    red: { text: '#A32A1C', tint: '#FCE6E3', solid: '#A32A1C' },
  },
}

const dark: Colors = {
  page: '#121715',
  card: '#1B2220',
  border: '#2E3835',
  control: '#4A5653',
  hover: '#242D2A',
  text: '#E9EDEB',
  muted: '#A3AFAB',
  accent: '#8FD0C3',
  onAccent: '#0C2623',
  tint: '#213833',
  paper: light.paper,
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    green: { text: '#93DDB0', tint: '#193426', solid: '#3E7A57' },
    amber: { text: '#F3C871', tint: '#3B2E12', solid: '#E0A024' },
    blue: { text: '#A9C6F8', tint: '#1C2C48', solid: '#5A8DE6' },
    grey: { text: '#C2C9C6', tint: '#2C3331', solid: '#A3AFAB' },
    red: { text: '#F7AA9F', tint: '#46201B', solid: '#F7AA9F' },
  },
}

type Colors = typeof light
export type Tone = keyof Colors['tones']

export const fonts = { regular: 'SourceSans3_400Regular', strong: 'SourceSans3_600SemiBold' }
export const radius = { control: 8, card: 12, pill: 999 }

const WIDE_FROM = 900

function themeOf(colors: Colors, wide: boolean) {
  return {
    colors,
    dark: colors === dark,
    wide,
    fontSize: wide ? 15 : 16,
    /** The height of a control: a thumb needs 44. */
    target: wide ? 36 : 44,
    gutter: wide ? 24 : 16,
  }
}
export type Theme = ReturnType<typeof themeOf>

const themes = {
  light: { narrow: themeOf(light, false), wide: themeOf(light, true) },
  dark: { narrow: themeOf(dark, false), wide: themeOf(dark, true) },
}

const ThemeContext = createContext(themes.light.narrow)
export const ThemeProvider = ThemeContext.Provider

/** Follows the system's appearance and the window's width. Only the root calls it. */
export function useDeviceTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return themes[scheme][useWindowDimensions().width >= WIDE_FROM ? 'wide' : 'narrow']
}

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (theme: Theme) => Styles,
) {
  const built = new Map<Theme, Styles>()
  return function useStyles(): Styles {
    const theme = useTheme()
    const styles = built.get(theme) ?? (StyleSheet.create(build(theme)) as Styles)
    built.set(theme, styles)
    return styles
  }
}
