import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { useList } from '../data/queries'
import { FirstRun } from '../features/onboarding/first-run'
import { QuotaNotice } from '../features/options/quota-notice'
import { noProjects } from '../features/stock/no-projects'
import { ProjectCard } from '../features/stock/project-card'
import { Button, IconButton } from '../ui/button'
import { Grid } from '../ui/grid'
import { Row } from '../ui/layout'
import { ListState } from '../ui/list-state'
import { Screen } from '../ui/screen'
import { useTheme } from '../ui/theme'

export default function StockScreen() {
  const { wide } = useTheme()
  const { role } = useMe()
  const list = useList(listProjects, {}, { whole: true })
  const projects = list.items ?? []
  const newProject = role === 'admin' && { label: t`New project`, icon: Plus, href: paths.newProject }
  const byCriteria = { label: t`Search the stock`, icon: SlidersHorizontal, href: paths.stockSearch }
  const actions = wide ? (
    <Row>
      <Button {...byCriteria} />
      {newProject && <Button {...newProject} />}
    </Row>
  ) : (
    <Row gap={0} style={{ marginRight: -10 }}>
      {newProject && <IconButton {...newProject} />}
      <IconButton {...byCriteria} />
      <IconButton label={t`Search`} icon={Search} href={paths.search} />
    </Row>
  )
  return (
    <Screen title={t`Stock`} actions={projects.length > 0 && actions}>
      <QuotaNotice linked />
      {projects.length === 0 && <ListState list={list} empty={noProjects(role)} />}
      {role === 'admin' && list.items && <FirstRun projects={list.items} />}
      <Grid gap={wide ? 16 : 12} minWidth={400}>
        {projects.map((project) => (
          <ProjectCard key={project.id} project={project} />
        ))}
      </Grid>
    </Screen>
  )
}
