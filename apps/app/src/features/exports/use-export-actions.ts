import type { exportSnags } from '@crm/domain/handover/snag-contract'
import type { exportCommissions } from '@crm/domain/partners/contract'
import type { exportProjectPayments } from '@crm/domain/payments/contract'
import type { exportContacts, exportSales, exportUnits } from '@crm/domain/spreadsheets/export-contract'
import { t } from '@lingui/core/macro'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import type { RouteInput } from '../../data/transport'
import { currentLanguage } from '../../platform/language'
import type { MenuAction } from '../../ui/menu'

export type ExportRoute =
  | typeof exportUnits
  | typeof exportContacts
  | typeof exportSales
  | typeof exportSnags
  | typeof exportProjectPayments
  | typeof exportCommissions

/** A list's filters and order. As a function it is read at the tap, so that its screen need not follow them. */
export type ExportFilters<R extends ExportRoute> = RouteInput<R>['query'] | (() => RouteInput<R>['query'])

/** The entries of a ⋯ menu that save what a list's filters find, in the screen's language. */
export function useExportActions<R extends ExportRoute>(
  route: R,
  query?: ExportFilters<R>,
  params?: { id: string },
) {
  const { save, pending } = useFile<ExportRoute>(route)
  const saveAs = (format: 'xlsx' | 'csv') => () => {
    const filters = query instanceof Function ? query() : query
    save({ params, query: { ...filters, format, language: currentLanguage() } } as RouteInput<ExportRoute>)
  }
  const actions: MenuAction[] = [
    { label: t`Export to Excel`, icon: FileSpreadsheet, onPress: saveAs('xlsx') },
    { label: t`Export as CSV`, icon: FileText, onPress: saveAs('csv') },
  ]
  return { actions, pending }
}
