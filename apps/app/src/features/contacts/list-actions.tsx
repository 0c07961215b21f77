import { exportContacts } from '@crm/domain/spreadsheets/export-contract'
import { t } from '@lingui/core/macro'
import Merge from 'lucide-react-native/icons/merge'
import Upload from 'lucide-react-native/icons/upload'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { ExportButton } from '../exports/export-button'
import { type ExportFilters, useExportActions } from '../exports/use-export-actions'
import { AddressBookButton } from './address-book-button'

interface ListActionsProps {
  filters: ExportFilters<typeof exportContacts>
  /** There is room for a button each. Otherwise they share a menu. */
  roomy: boolean
}

/** What is done to the contacts as a whole. */
export function ContactListActions({ filters, roomy }: ListActionsProps) {
  const exporting = useExportActions(exportContacts, filters)
  const importing = { icon: Upload, href: paths.importContacts, writes: true }
  const merging = useMe().role !== 'partner' && { icon: Merge, href: paths.duplicates, writes: true }
  return (
    <Row gap={roomy ? 8 : 0}>
      <AddressBookButton />
      {roomy ? (
        <>
          <Button {...importing} label={t`Import`} />
          <ExportButton route={exportContacts} query={filters} />
          {merging && <Button {...merging} label={t`Duplicates`} />}
        </>
      ) : (
        <ActionMenu
          pending={exporting.pending}
          actions={[
            { ...importing, label: t`Import contacts` },
            ...exporting.actions,
            merging && { ...merging, label: t`Merge duplicates` },
          ]}
        />
      )}
    </Row>
  )
}
