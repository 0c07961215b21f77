import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { startBackgroundWork } from './background/start'
import { cache } from './data/cache'
import { afterFirstScreen } from './data/first-screen'
import { fetchScreensAhead } from './navigation/fetch-ahead'
import { Navigation } from './navigation/navigation'
import { useFontsSettled } from './platform/fonts'
import { useLanguageLoaded } from './platform/language'
import { ToastProvider } from './platform/toast'
import { fonts, ThemeProvider, useDeviceTheme } from './ui/theme'

const FONT_FILES = { SourceSans3_400Regular, SourceSans3_600SemiBold }

export function App() {
  useEffect(() => startBackgroundWork(), [])
  useEffect(() => fetchScreensAhead(), [])
  const theme = useDeviceTheme()
  const fontsSettled = useFontsSettled(FONT_FILES)
  const languageLoaded = useLanguageLoaded()
  if (!languageLoaded || !fontsSettled) return null
  return (
    <SafeAreaProvider>
      <ThemeProvider value={theme}>
        <QueryClientProvider client={cache}>
          <ToastProvider fontFamily={fonts.regular} fetchedAfter={afterFirstScreen}>
            <StatusBar style="auto" />
            <Navigation />
          </ToastProvider>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  )
}
