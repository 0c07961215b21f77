import type { Language } from '@crm/domain/fields'
import { type Formats, formats } from '@crm/domain/format'
import { i18n } from '@lingui/core'
import { getLocales } from 'expo-localization'
import { useSyncExternalStore } from 'react'
import { Platform } from 'react-native'
import { fetchCode } from './fetch-code'
import { preferences } from './preferences'

const KEY = 'language'

const catalogs = { en: () => import('../locales/en.po'), fr: () => import('../locales/fr.po') }

let wanted =
  [preferences.get(KEY), ...getLocales().map(({ languageCode }) => languageCode)].find(isLanguage) ?? 'en'
// Fetching code takes a stack trace, and one from the bundle's top level makes Chromium parse all of it again.
queueMicrotask(() => void activate(wanted))

export function currentLanguage(): Language {
  return isLanguage(i18n.locale) ? i18n.locale : 'en'
}

export function currentFormats(): Formats {
  return formats[currentLanguage()]
}

/** The app follows the device until someone chooses. */
export function chooseLanguage(language: Language): void {
  preferences.set(KEY, language)
  wanted = language
  void activate(language)
}

export function useLanguageLoaded(): boolean {
  return useSyncExternalStore(onLanguageChange, () => isLanguage(i18n.locale))
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage)
}

function onLanguageChange(listener: () => void) {
  return i18n.on('change', listener)
}

async function activate(language: Language): Promise<void> {
  const { messages } = await fetchCode(catalogs[language])
  if (language !== wanted) return
  i18n.loadAndActivate({ locale: language, messages })
  if (Platform.OS === 'web') document.documentElement.lang = language
}

function isLanguage(code: string | null): code is Language {
  return code === 'fr' || code === 'en'
}
