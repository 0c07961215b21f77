import type { ProjectSummary } from '@crm/domain/stock/project-contract'
import { lazy, Suspense, useCallback, useEffect, useState } from 'react'
import { changeUnsent, unsent } from '../../data/unsent'
import { fetchCode } from '../../platform/fetch-code'

const Checklist = lazy(() => fetchCode(() => import('./checklist')))

/** An admin who meets an empty stock gets the checklist until it is done or dismissed. Nobody else fetches it. */
export function FirstRun({ projects }: { projects: ProjectSummary[] }) {
  const [stage, setStage] = useState(() => unsent().firstRun)
  const end = useCallback(() => setStage('over'), [])
  if (!stage && projects.length === 0) setStage('started')
  useEffect(() => {
    if (stage) changeUnsent(() => ({ firstRun: stage }))
  }, [stage])
  return <Suspense>{stage === 'started' && <Checklist projects={projects} onEnd={end} />}</Suspense>
}
