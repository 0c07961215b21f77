import { exportContacts } from '@crm/domain/spreadsheets/export-contract'
import { t } from '@lingui/core/macro'
import Eraser from 'lucide-react-native/icons/eraser'
import Merge from 'lucide-react-native/icons/merge'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { ExportButton } from '../exports/export-button'
import { type ExportFilters, useExportActions } from '../exports/use-export-actions'
import { ToEraseDialog } from '../privacy/to-erase-dialog'
import { AddressBookButton } from './address-book-button'

interface ListActionsProps {
  filters: ExportFilters<typeof exportContacts>
  /** There is room for a button each. Otherwise they share a menu. */
  roomy: boolean
}

/** What is done to the contacts as a whole. */
export function ContactListActions({ filters, roomy }: ListActionsProps) {
  const { role } = useMe()
  const [erasing, setErasing] = useState(false)
  const exporting = useExportActions(exportContacts, filters)
  const importing = { icon: Upload, href: paths.importContacts, writes: true }
  const merging = role !== 'partner' && { icon: Merge, href: paths.duplicates, writes: true }
  const toErase = role === 'admin' && {
    label: t`Contacts to erase`,
    icon: Eraser,
    writes: true,
    onPress: () => setErasing(true),
  }
  return (
    <Row gap={roomy ? 8 : 0}>
      <AddressBookButton />
      {roomy ? (
        <>
          <Button {...importing} label={t`Import`} />
          <ExportButton route={exportContacts} query={filters} />
          {merging && <Button {...merging} label={t`Duplicates`} />}
          <ActionMenu actions={[toErase]} />
        </>
      ) : (
        <ActionMenu
          pending={exporting.pending}
          actions={[
            { ...importing, label: t`Import contacts` },
            ...exporting.actions,
            merging && { ...merging, label: t`Merge duplicates` },
            toErase,
          ]}
        />
      )}
      {erasing && <ToEraseDialog onClose={() => setErasing(false)} />}
    </Row>
  )
}
