import type { ProjectSummary } from '@crm/domain/stock/project-contract'
import { lazy, Suspense, useCallback, useEffect, useState } from 'react'
import { useMe } from '../../data/me'
import { fetchCode } from '../../platform/fetch-code'
import { preferences } from '../../platform/preferences'

const Checklist = lazy(() => fetchCode(() => import('./checklist')))

/** An admin who meets an empty stock gets the checklist until it is done or dismissed. Nobody else fetches it. */
export function FirstRun({ projects }: { projects: ProjectSummary[] }) {
  const key = `first-run:${useMe().id}`
  const [stage, setStage] = useState(() => preferences.get(key))
  const end = useCallback(() => setStage('over'), [])
  if (stage === null && projects.length === 0) setStage('started')
  useEffect(() => {
    if (stage) preferences.set(key, stage)
  }, [key, stage])
  return <Suspense>{stage === 'started' && <Checklist projects={projects} onEnd={end} />}</Suspense>
}
