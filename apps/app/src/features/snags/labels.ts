import { type SnagStatus, type Trade, trades } from '@crm/domain/handover/snag-contract'
import { t } from '@lingui/core/macro'
import type { Choice } from '../../ui/menu'
import type { Tone } from '../../ui/theme'

export const PHOTOS_OF_A_SNAG = 6

export function tradeLabel(trade: Trade): string {
  return {
    painting: t`Painting`,
    flooring: t`Flooring`,
    joinery: t`Joinery`,
    plumbing: t`Plumbing`,
    electricity: t`Electricity`,
    heating: t`Heating`,
    masonry: t`Masonry`,
    cleaning: t`Cleaning`,
    other: t`Other`,
  }[trade]
}

export function tradeChoices(): Choice<Trade>[] {
  return trades.map((value) => ({ value, label: tradeLabel(value) }))
}

export function snagStatusLabel(status: SnagStatus): string {
  return { open: t`To fix`, fixed: t`Fixed`, accepted: t({ message: 'Accepted', context: 'snag' }) }[status]
}

export const snagStatusTone: Record<SnagStatus, Tone> = { open: 'amber', fixed: 'blue', accepted: 'green' }

export function usualRooms(): string[] {
  const bedrooms = [1, 2, 3].map((number) => t`Bedroom ${number}`)
  return [t`Hall`, t`Living room`, t`Kitchen`, ...bedrooms, t`Bathroom`, t`Toilet`, t`Outside`]
}
