import type { Language } from '@crm/domain/fields'
import { type Formats, formats } from '@crm/domain/format'
import { i18n } from '@lingui/core'
import { getLocales } from 'expo-localization'
import { useSyncExternalStore } from 'react'
import { Platform } from 'react-native'
import { messages as en } from '../locales/en.po'
import { messages as fr } from '../locales/fr.po'
import { preferences } from './preferences'

const KEY = 'language'

i18n.load({ en, fr })
activate(
  [preferences.get(KEY), ...getLocales().map(({ languageCode }) => languageCode)].find(isLanguage) ?? 'en',
)

export function currentLanguage(): Language {
  return isLanguage(i18n.locale) ? i18n.locale : 'en'
}

export function currentFormats(): Formats {
  return formats[currentLanguage()]
}

/** The app follows the device until someone chooses. */
export function chooseLanguage(language: Language): void {
  preferences.set(KEY, language)
  activate(language)
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage)
}

function onLanguageChange(listener: () => void) {
  return i18n.on('change', listener)
}

function activate(language: Language): void {
  i18n.activate(language)
  if (Platform.OS === 'web') document.documentElement.lang = language
}

function isLanguage(code: string | null): code is Language {
  return code === 'fr' || code === 'en'
}
