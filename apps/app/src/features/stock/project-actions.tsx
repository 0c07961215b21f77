import { sum } from '@crm/domain/money'
import { exportUnits } from '@crm/domain/spreadsheets/export-contract'
import { getPriceList } from '@crm/domain/stock/price-contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import Euro from 'lucide-react-native/icons/euro'
import FolderDown from 'lucide-react-native/icons/folder-down'
import Handshake from 'lucide-react-native/icons/handshake'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import Printer from 'lucide-react-native/icons/printer'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useFile } from '../../data/actions'
import { paths } from '../../data/paths'
import { useFileDrop } from '../../platform/file-drop'
import type { PickedFile } from '../../platform/files'
import { currentLanguage } from '../../platform/language'
import { Button, IconButton } from '../../ui/button'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { useTheme } from '../../ui/theme'
import { useExportActions } from '../exports/use-export-actions'
import { KitDialog } from '../partners/kit-dialog'
import { PlansDialog } from '../plans/plans-dialog'
import type { BatchPurpose } from '../prices/unit-batch'
import { unitSearchOf } from './unit-search'

interface ProjectActionsProps {
  project: Project
  /** The export is that of the units in view, so the other tabs do not offer it. */
  unitsShown: boolean
  onSelectUnits: (purpose: BatchPurpose) => void
}

/** Buttons for what this user does most here, and the rest in ⋯. A phone's button is an icon, so its menu names it too. */
export function ProjectActions({ project, unitsShown, onSelectUnits }: ProjectActionsProps) {
  const { wide } = useTheme()
  const { id } = project
  const manages = project.actions.includes('addUnit')
  const hasHomes = sum(Object.values(project.counts)) + (project.withheldCount ?? 0) > 0
  const priceList = useFile(getPriceList)
  const exporting = useExportActions(exportUnits, () => ({ ...unitSearchOf(id).sortedQuery, projectId: id }))
  const [plans, setPlans] = useState<PickedFile[] | null>(null)
  const [kitShown, setKitShown] = useState(false)
  useFileDrop(setPlans, useIsFocused() && manages && hasHomes && unitsShown && plans === null && !kitShown)

  const prices = { label: t`Manage prices`, icon: Euro, onPress: () => onSelectUnits('prices') }
  const kit = { label: t`Sales kit`, icon: FolderDown, onPress: () => setKitShown(true) }
  const addUnit = { label: t`Add unit`, icon: Plus, href: paths.newUnit(id) }
  const print = {
    label: t`Price list (PDF)`,
    icon: Printer,
    onPress: () => priceList.open({ params: { id }, query: { language: currentLanguage() } }),
  }
  const main = manages ? [hasHomes ? prices : addUnit] : [kit, print]
  const others = [
    ...(manages
      ? [
          prices,
          hasHomes && { label: t`Allot units`, icon: Handshake, onPress: () => onSelectUnits('allotment') },
          addUnit,
          { label: t`Import a price grid`, icon: Upload, href: paths.importGrid(id) },
          { label: t`Add plans`, icon: Images, writes: true, onPress: () => setPlans([]) },
        ]
      : []),
    kit,
    print,
    ...(unitsShown ? exporting.actions : []),
  ].filter((action) => !wide || main.every((button) => button !== action))
  const MainButton = wide ? Button : IconButton
  return (
    <Row gap={wide ? 8 : 0} style={!wide && { marginHorizontal: -8 }}>
      {main.map((button) => (
        <MainButton key={button.label} {...button} />
      ))}
      <ActionMenu framed={wide} pending={priceList.pending || exporting.pending} actions={others} />
      {kitShown && <KitDialog project={project} onClose={() => setKitShown(false)} />}
      {plans && <PlansDialog projectId={id} dropped={plans} onClose={() => setPlans(null)} />}
    </Row>
  )
}
