import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { makeAutoObservable, observableRef } from 'mobx'
import type { Ticks } from '../../ui/ticks'

export function isUnheld({ status }: UnitSummary): boolean {
  return status === 'available' || status === 'withheld'
}

export type BatchPurpose = 'prices' | 'allotment'

/** The units that an admin has ticked to change together. They stay ticked from one filter to the next. */
export class UnitBatch {
  /** Null while a tap opens a unit. */
  ids: ReadonlySet<string> | null = null
  purpose: BatchPurpose = 'prices'

  constructor() {
    makeAutoObservable(this, { ids: observableRef }, { autoBind: true })
  }

  get ticks(): Ticks<UnitSummary> | undefined {
    return this.ids ? { ids: this.ids, offered: isUnheld, onToggle: this.toggle } : undefined
  }

  start(purpose: BatchPurpose): void {
    this.purpose = purpose
    this.ids ??= new Set()
  }

  end(): void {
    this.ids = null
  }

  toggle(unit: UnitSummary): void {
    this.tick([unit], !this.ids?.has(unit.id))
  }

  tick(units: UnitSummary[], on: boolean): void {
    const ids = new Set(this.ids)
    for (const { id } of units) ids[on ? 'add' : 'delete'](id)
    this.ids = ids
  }
}
