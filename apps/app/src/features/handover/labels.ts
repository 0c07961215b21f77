import type { Day } from '@crm/domain/calendar'
import type { WarrantyKind } from '@crm/domain/french-law/warranties'
import type { Slot } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'

/** `Thursday 1 July 2027` */
export function fullDay(day: Day): string {
  const { locale, longDay } = currentFormats()
  const weekday = new Date(day).toLocaleDateString(locale, { weekday: 'long', timeZone: 'UTC' })
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)} ${longDay(day)}`
}

export function slotLabel({ on, time: hour }: Slot): string {
  const day = fullDay(on)
  return t`${day} at ${hour}`
}

export function warrantyWords(kind: WarrantyKind): { title: string; detail: string } {
  return {
    visibleDefects: { title: t`Visible defects`, detail: t`What can be seen on moving in` },
    completion: { title: t`Perfect completion`, detail: t`Any defect, for one year` },
    equipment: { title: t`Equipment`, detail: t`Taps, shutters, radiators: two years` },
    structure: { title: t`Structure`, detail: t`Serious damage: ten years` },
  }[kind]
}
