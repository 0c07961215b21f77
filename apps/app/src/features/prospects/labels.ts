import type { NoteKind, ProspectStage } from '@crm/domain/prospects/stages'
import { t } from '@lingui/core/macro'

export function stageLabel(stage: ProspectStage): string {
  return { new: t`New`, inTouch: t`In touch`, option: t`Option`, buyer: t`Buyer`, lost: t`Lost` }[stage]
}

export function noteKindLabel(kind: NoteKind): string {
  return {
    note: t`Note`,
    call: t({ message: 'Call', context: 'noun' }),
    visit: t`Visit`,
    lead: t`Website enquiry`,
  }[kind]
}
