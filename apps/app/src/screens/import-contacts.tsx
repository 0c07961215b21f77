import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { ImportFlow } from '../features/imports/import-flow'
import { contactsImport } from '../features/imports/kinds'
import type { ScreenProps } from './params'

export default function ImportContactsScreen({ navigation }: ScreenProps<'ImportContacts'>) {
  return (
    <ImportFlow
      kind={contactsImport()}
      title={t`Import contacts`}
      back={{ label: t`Contacts`, href: paths.contacts }}
      onDone={() => navigation.popTo('Contacts')}
    />
  )
}
