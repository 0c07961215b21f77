import type { exportSnags, SnagFilters } from '@crm/domain/handover/snag-contract'
import type { exportProjectPayments } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import type { RouteInput } from '../../data/transport'
import { currentLanguage } from '../../platform/language'
import { ActionMenu } from '../../ui/menu'

interface WorksExportProps {
  route: typeof exportProjectPayments | typeof exportSnags
  params?: { id: string }
  query?: SnagFilters
}

export function WorksExport({ route, params, query }: WorksExportProps) {
  const { save, pending } = useFile(route)
  const saveAs = (format: 'xlsx' | 'csv') => () =>
    save({ params, query: { ...query, format, language: currentLanguage() } } as RouteInput<typeof route>)
  return (
    <ActionMenu
      named={{ label: t`Export`, icon: Download }}
      pending={pending}
      actions={[
        { label: t`Export to Excel`, icon: FileSpreadsheet, onPress: saveAs('xlsx') },
        { label: t`Export as CSV`, icon: FileText, onPress: saveAs('csv') },
      ]}
    />
  )
}
