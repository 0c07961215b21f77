import type { ProspectStage } from '@crm/domain/prospects/stages'
import { useOffline } from '../../platform/connectivity'
import { Chip } from '../../ui/chip'
import type { Tone } from '../../ui/theme'
import { stageLabel } from './labels'
import { useProspect } from './use-prospect'

const TONES: Record<ProspectStage, Tone> = {
  new: 'grey',
  inTouch: 'green',
  option: 'amber',
  buyer: 'blue',
  lost: 'red',
}

export function StageChip({ contactId }: { contactId: string }) {
  const stage = useProspect(contactId).data?.stage
  if (useOffline() || !stage) return null
  return <Chip tone={TONES[stage]} label={stageLabel(stage)} />
}
