import { PDF_OR_PICTURE } from '@crm/domain/fields'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { plural, t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { showFailure } from '../../data/actions'
import type { PickedFile } from '../../platform/files'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Dialog } from '../../ui/dialog'
import { DropTarget } from '../../ui/drop-target'
import { FirstFew } from '../../ui/first-few'
import { FormDialog } from '../../ui/form/form'
import { Row } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { useEveryUnit } from '../stock/use-every-unit'
import { PlanRow } from './plan-row'
import { type PlanFile, PlanUploads } from './plan-uploads'

interface PlansDialogProps {
  projectId: string
  /** With none, the dialog asks for files. */
  dropped: PickedFile[]
  onClose: () => void
}

export function PlansDialog({ projectId, dropped, onClose }: PlansDialogProps) {
  const [files, setFiles] = useState(dropped)
  const { data: units, ...read } = useEveryUnit(projectId)
  if (units && files.length > 0) return <Review files={files} units={units} onClose={onClose} />
  return (
    <Dialog title={t`Add plans`} onClose={onClose}>
      {files.length > 0 ? (
        <Pending {...read} />
      ) : (
        <DropTarget
          multiple
          title={t`Drop the plans here`}
          hint={t`PDFs or pictures, each with its lot in its name, like “Plan A33.pdf”. You check them before anything is saved.`}
          label={t`Choose the plans`}
          accepted={PDF_OR_PICTURE}
          onFiles={setFiles}
          onFailure={showFailure}
        />
      )}
    </Dialog>
  )
}

const Review = observer(function Review({
  files,
  units,
  onClose,
}: {
  files: PickedFile[]
  units: UnitSummary[]
  onClose: () => void
}) {
  const [uploads] = useState(() => new PlanUploads(files, units))
  useEffect(() => uploads.stop, [uploads])
  const { plans, sending, progress } = uploads
  const count = uploads.unsent.length
  const done = count === 0 && plans.some(({ state }) => state === 'saved')
  const submit = done ? onClose : () => void uploads.send()
  return (
    <FormDialog
      title={t`Add plans`}
      form={{ submit, pending: sending, progress, unsaved: count > 0, failure: null }}
      submit={{
        label: done ? t`Done` : plural(count, { one: 'Upload # plan', other: 'Upload # plans' }),
        disabled: count === 0 && !done,
      }}
      onClose={onClose}
    >
      <Tally plans={plans} />
      <FirstFew items={plans} count={50}>
        {(shown) => (
          <Divided>
            {shown.map((plan) => (
              <PlanRow key={plan.id} plan={plan} units={units} locked={sending} onAssign={uploads.assign} />
            ))}
          </Divided>
        )}
      </FirstFew>
    </FormDialog>
  )
})

function Tally({ plans }: { plans: PlanFile[] }) {
  const ahead = plans.filter(({ state }) => state === 'waiting' || state === 'sending')
  const saved = plans.filter(({ state }) => state === 'saved').length
  const failed = plans.length - ahead.length - saved
  const lotless = ahead.filter(({ unit }) => !unit).length
  const replacing = ahead.filter(({ unit }) => unit?.planUrl).length
  const added = ahead.length - lotless - replacing
  return (
    <Row wrap role="status">
      {saved > 0 && (
        <Chip tone="green" label={plural(saved, { one: '# plan saved', other: '# plans saved' })} />
      )}
      {added > 0 && <Chip tone="blue" label={plural(added, { one: '# new plan', other: '# new plans' })} />}
      {replacing > 0 && (
        <Chip tone="amber" label={plural(replacing, { one: '# replacement', other: '# replacements' })} />
      )}
      {lotless > 0 && <Chip tone="grey" label={t`${lotless} without a lot`} />}
      {failed > 0 && (
        <Chip tone="red" label={plural(failed, { one: '# file in error', other: '# files in error' })} />
      )}
    </Row>
  )
}
