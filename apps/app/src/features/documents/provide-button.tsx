import { provideFile } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { toast } from '../../platform/toast'
import type { ButtonProps } from '../../ui/button'
import { PickFileButton } from './pick-file-button'

/** Answers a request. */
export function ProvideButton({ documentId, ...button }: ButtonProps & { documentId: string }) {
  const { run, pending, progress } = useWrite(provideFile)
  return (
    <PickFileButton
      {...button}
      pending={pending}
      progress={progress}
      onPick={(file) => run({ params: { id: documentId }, file }, () => toast.success(t`Document sent`))}
    />
  )
}
