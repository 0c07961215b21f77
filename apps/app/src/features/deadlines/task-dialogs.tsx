import { listDocuments } from '@crm/domain/documents/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { listDiscountRequests } from '@crm/domain/sales/discount-contract'
import { getUnit, type Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useList, useRead } from '../../data/queries'
import { Divided } from '../../ui/card'
import { ChoiceDialog } from '../../ui/choice-dialog'
import { Dialog } from '../../ui/dialog'
import { Notice } from '../../ui/notice'
import { RequestNotice } from '../discounts/discount-requests'
import { DocumentRow } from '../documents/document-row'
import { OpenRequestDialog } from '../documents/open-request-dialog'
import { ReviewDialog } from '../documents/review-dialog'
import { ExtendOptionDialog } from '../options/extend-option-dialog'
import { OptionNotice } from '../options/option-notice'
import { ReleaseOptionDialog } from '../options/release-option-dialog'
import { PriceSummary } from '../sales/price-summary'
import { advanceTo } from '../sales/step-changes'
import { StepDialog } from '../sales/step-dialog'
import { LoadedDialog } from './loaded-dialog'
import type { TaskDialogProps } from './task'

export function OptionEndDialog({ task, onClose }: TaskDialogProps) {
  const read = useRead(getUnit, { params: { id: task.targetId } }, { fresh: true })
  return (
    <LoadedDialog read={read} onClose={onClose}>
      {(unit) => <OptionChoices unit={unit} onClose={onClose} />}
    </LoadedDialog>
  )
}

function OptionChoices({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  // Releasing takes the option off the unit while its dialog is still open.
  const [{ id, lot, option, actions }] = useState(unit)
  return (
    <ChoiceDialog
      title={t`Lot ${lot}`}
      onClose={onClose}
      choices={[
        actions.includes('reserve') && {
          label: t`Reserve`,
          hint: t`The client is buying.`,
          href: paths.reserve(id),
        },
        option?.actions.includes('extend') === true && {
          label: t`Extend option`,
          hint: t`The client needs more time.`,
          dialog: <ExtendOptionDialog option={option} onClose={onClose} />,
        },
        option?.actions.includes('release') === true && {
          label: t`Release option`,
          hint: t`The unit goes back on sale.`,
          dialog: <ReleaseOptionDialog option={option} onClose={onClose} />,
        },
      ]}
    >
      {option ? (
        <OptionNotice option={option} priceChanged={false} />
      ) : (
        <Notice tone="grey" text={t`This option has already ended.`} />
      )}
    </ChoiceDialog>
  )
}

export function DiscountDecisionDialog({ task, onClose }: TaskDialogProps) {
  const list = useList(listDiscountRequests, { query: { unitId: task.targetId } }, { whole: true })
  return (
    <LoadedDialog
      read={{ ...list, data: list.items?.find(({ id }) => id === task.subjectId) }}
      onClose={onClose}
    >
      {(request) => (
        <Dialog title={t`Discount to decide`} onClose={onClose}>
          <RequestNotice named request={request} onDecided={onClose} />
        </Dialog>
      )}
    </LoadedDialog>
  )
}

export function ApprovalDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  return (
    <StepDialog sale={sale} change={advanceTo('approved')} onClose={onClose}>
      <PriceSummary {...sale} />
    </StepDialog>
  )
}

export function CorrectionDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const correct = {
    label: t`Correct reservation`,
    hint: t`It then goes back for approval.`,
    href: paths.correctSale(sale.unitId, sale.id),
  }
  return (
    <ChoiceDialog
      title={t`Sent back for correction`}
      choices={[sale.actions.includes('correct') && correct]}
      onClose={onClose}
    >
      {sale.correctionNote !== null && <Notice tone="amber" text={sale.correctionNote} />}
    </ChoiceDialog>
  )
}

/** One paper opens its own dialog, and several are listed. */
export function PapersDialog({ task, sale, onClose }: TaskDialogProps & { sale: Sale }) {
  const list = useList(listDocuments, { params: { id: sale.id } }, { whole: true })
  const data = list.items?.filter(({ id }) => task.deadlines.some(({ subjectId }) => subjectId === id))
  const only = task.deadlines.length === 1 ? data?.[0] : undefined
  if (only && task.kind === 'paperReview') return <ReviewDialog document={only} onClose={onClose} />
  if (only?.status === 'requested') return <OpenRequestDialog sale={sale} request={only} onClose={onClose} />
  return (
    <LoadedDialog read={{ ...list, data }} onClose={onClose}>
      {(papers) => (
        <Dialog title={t`Documents`} onClose={onClose}>
          <Divided>
            {papers.map((paper) => (
              <DocumentRow key={paper.id} sale={sale} document={paper} />
            ))}
          </Divided>
        </Dialog>
      )}
    </LoadedDialog>
  )
}
