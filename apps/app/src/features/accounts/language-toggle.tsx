import { editMe } from '@crm/domain/accounts/session-contract'
import type { Language } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import { showFailure } from '../../data/actions'
import { api } from '../../data/api'
import { session } from '../../data/session'
import { chooseLanguage, useLanguage } from '../../platform/language'
import { Toggle } from '../../ui/filters'
import { languageChoices } from './labels'

export function LanguageToggle() {
  return <Toggle label={t`Language`} choices={languageChoices} value={useLanguage()} onChange={choose} />
}

function choose(language: Language): void {
  chooseLanguage(language)
  // The server words what it sends this user in the same language.
  if (session.user) api(editMe, { body: { language } }).catch(showFailure)
}
