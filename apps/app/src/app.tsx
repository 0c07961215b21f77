import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { startBackgroundWork } from './background'
import { cache } from './data/cache'
import { Navigation } from './navigation/navigation'
import { ToastProvider } from './platform/toast'
import { fonts, ThemeProvider, useDeviceTheme } from './ui/theme'

export function App() {
  useEffect(() => startBackgroundWork(), [])
  const theme = useDeviceTheme()
  const [fontsLoaded, fontError] = useFonts({ SourceSans3_400Regular, SourceSans3_600SemiBold })
  if (!fontsLoaded && !fontError) return null
  return (
    <SafeAreaProvider>
      <ThemeProvider value={theme}>
        <QueryClientProvider client={cache}>
          <ToastProvider fontFamily={fonts.regular}>
            <StatusBar style="auto" />
            <Navigation />
          </ToastProvider>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  )
}
