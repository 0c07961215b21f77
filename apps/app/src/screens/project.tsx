import { isTeam } from '@crm/domain/accounts/roles'
import { getProject, type Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useDeferredValue, useEffect, useState } from 'react'
import { useMe } from '../data/me'
import { paths, type ProjectTab, worksTabs } from '../data/paths'
import { useRead } from '../data/queries'
import { PresalesCard } from '../features/presales/presales-card'
import { type BatchPurpose, UnitBatch } from '../features/prices/unit-batch'
import { SalesList } from '../features/sales/sales-list'
import { CountsCard } from '../features/stock/counts'
import { ProjectActions } from '../features/stock/project-actions'
import { ProjectDetails } from '../features/stock/project-details'
import { ProjectUnits, UnitTools } from '../features/stock/project-units'
import { ProjectStatusChip } from '../features/stock/status-chips'
import { UnitPanel } from '../features/stock/unit-panel'
import { useUnitSelection } from '../features/stock/unit-selection'
import { ProjectWorks } from '../features/works/project-works'
import { currentFormats } from '../platform/language'
import type { Choice } from '../ui/menu'
import { LoadedScreen, Screen } from '../ui/screen'
import { Scroll } from '../ui/scroll'
import { Tabs } from '../ui/tabs'
import { useTheme } from '../ui/theme'
import type { ScreenProps } from './params'

export default function ProjectScreen({ route: { params }, navigation }: ScreenProps<'Project'>) {
  const { wide } = useTheme()
  const read = useRead(getProject, { params: { id: params.projectId } })
  const back = { label: t`Stock`, href: paths.stock }
  const team = isTeam(useMe())
  const tabs: Choice<ProjectTab>[] = [
    { value: 'units', label: t`Units` },
    { value: 'sales', label: t`Sales` },
    ...(team ? [{ value: 'works' as const, label: t`Works` }] : []),
    { value: 'details', label: t`Details` },
  ]
  const section = team ? worksTabs.find((value) => value === params.tab) : undefined
  const tab = section ? 'works' : (tabs.find(({ value }) => value === params.tab)?.value ?? 'units')
  const openTab = (next: ProjectTab) => navigation.setParams({ tab: next, selected: undefined })
  const closePanel = () => navigation.setParams({ selected: undefined })
  const selection = useUnitSelection(tab === 'units' ? params.selected : undefined)
  // The panel comes first, and the units make room for it just after.
  const markedId = useDeferredValue(selection.selectedId)
  const [batch] = useState(() => new UnitBatch())
  useEffect(() => batch.end, [batch, params.projectId])

  function selectUnits(purpose: BatchPurpose) {
    navigation.setParams({ tab: undefined, selected: undefined })
    batch.start(purpose)
  }

  return (
    <LoadedScreen read={read} back={back}>
      {(project) => (
        <Screen
          title={project.name}
          subtitle={placeAndDelivery(project)}
          status={<ProjectStatusChip status={project.status} />}
          back={back}
          scroll={false}
          actions={
            <ProjectActions project={project} unitsShown={tab === 'units'} onSelectUnits={selectUnits} />
          }
          aside={selection.selectedId && <UnitPanel unitId={selection.selectedId} onClose={closePanel} />}
        >
          {wide && <CountsCard project={project} />}
          <Tabs
            tabs={tabs}
            value={tab}
            onChange={openTab}
            trailing={!wide && tab === 'units' && <UnitTools projectId={project.id} />}
          />
          {tab === 'units' && (
            <ProjectUnits project={project} batch={batch} {...selection} selectedId={markedId} />
          )}
          {tab === 'sales' && (
            <SalesList
              projectId={project.id}
              header={() => team && <PresalesCard projectId={project.id} />}
            />
          )}
          {section && <ProjectWorks project={project} tab={section} onChange={openTab} />}
          {tab === 'details' && (
            <Scroll>
              {!wide && <CountsCard project={project} />}
              <ProjectDetails project={project} onAllot={() => selectUnits('allotment')} />
            </Scroll>
          )}
        </Screen>
      )}
    </LoadedScreen>
  )
}

function placeAndDelivery({ city, deliveryQuarter }: Project): string {
  const quarter = currentFormats().quarter(deliveryQuarter)
  return t`${city} · Delivery ${quarter}`
}
