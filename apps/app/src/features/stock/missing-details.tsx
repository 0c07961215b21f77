import type { LegalDetail } from '@crm/domain/french-law/contract-details'
import { t } from '@lingui/core/macro'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { legalDetailLabel } from './labels'

/** Says why a project's contracts are drafts. With `projectId`, it leads an admin to the remedy. */
export function MissingDetails({ projectId, missing }: { projectId?: string; missing: LegalDetail[] }) {
  const { role } = useMe()
  if (missing.length === 0) return null
  const details = currentFormats().list(missing.map((detail) => legalDetailLabel(detail).toLowerCase()))
  return (
    <Notice
      tone="amber"
      title={t`Contracts are marked as drafts`}
      text={t`Still missing from the project: ${details}.`}
    >
      {projectId !== undefined && role === 'admin' && (
        <Row>
          <Button label={t`Complete the project`} href={paths.project(projectId, 'details')} />
        </Row>
      )}
    </Notice>
  )
}
