import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import { ActionMenu } from '../../ui/menu'
import { type ExportFilters, type ExportRoute, useExportActions } from './use-export-actions'

/** For a list with no ⋯ menu. One that has a menu puts `useExportActions` in it. */
export function ExportButton<R extends ExportRoute>({
  route,
  query,
  params,
}: {
  route: R
  query?: ExportFilters<R>
  params?: { id: string }
}) {
  return (
    <ActionMenu named={{ label: t`Export`, icon: Download }} {...useExportActions(route, query, params)} />
  )
}
