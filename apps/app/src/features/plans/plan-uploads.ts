import { PDF_OR_PICTURE } from '@crm/domain/fields'
import { matchPlans, type PlanMatch } from '@crm/domain/stock/match-plans'
import { setPlan, type UnitSummary } from '@crm/domain/stock/unit-contract'
import { makeAutoObservable, observableRef } from 'mobx'
import { api } from '../../data/api'
import { cache } from '../../data/cache'
import { errorText } from '../../data/error-text'
import { snapshotsFollowOwnWrite } from '../../data/offline/own-writes'
import { refusalOfFile } from '../../data/pick-file'
import { isRefusal, Unreachable } from '../../data/transport'
import type { PickedFile } from '../../platform/files'

export interface PlanFile extends PlanMatch<UnitSummary> {
  id: number
  file: PickedFile
  /** A `failed` file can be sent again; an `unfit` one would only be refused again. */
  state: 'waiting' | 'unfit' | 'sending' | 'saved' | 'failed'
  failure?: string
}

/** Many files on their way to their lots. Each is sent by itself, so one that fails stops no other. */
export class PlanUploads {
  plans: PlanFile[]
  /** From 0 to 1 while files are being sent. */
  progress: number | undefined = undefined
  private stopped = false

  constructor(files: PickedFile[], units: UnitSummary[]) {
    const sorted = [...files].sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }))
    const faults = sorted
      .map((file) => refusalOfFile(file, PDF_OR_PICTURE))
      .map((refusal) => refusal && errorText(refusal))
    // A drawing's source beside its PDF must not put the PDF's lot in doubt.
    const matches = matchPlans(
      sorted.map(({ name }, index) => (faults[index] ? '' : name)),
      units,
    )
    this.plans = sorted
      .map((file, id): PlanFile => {
        const { unit = null, candidates = [] } = matches[id] ?? {}
        return { id, file, unit, candidates, state: faults[id] ? 'unfit' : 'waiting', failure: faults[id] }
      })
      .sort((a, b) => needsALook(b) - needsALook(a))
    makeAutoObservable(this, { plans: observableRef }, { autoBind: true })
  }

  get sending(): boolean {
    return this.progress !== undefined
  }

  get unsent(): (PlanFile & { unit: UnitSummary })[] {
    return this.plans.filter(
      (plan): plan is PlanFile & { unit: UnitSummary } => plan.unit !== null && plan.state !== 'saved',
    )
  }

  /** A unit has one plan, so the file that had this lot gives it up. */
  assign(id: number, unit: UnitSummary | null): void {
    const rival = this.unsent.find((plan) => plan.unit.id === unit?.id)
    if (rival) this.change(rival.id, { unit: null, state: 'waiting' })
    this.change(id, { unit, state: 'waiting' })
  }

  async send(): Promise<void> {
    const queue = this.unsent
    this.stopped = false
    for (const [index, { id, file, unit }] of queue.entries()) {
      if (this.stopped) break
      const onProgress = (share: number) => this.advance((index + share) / queue.length)
      onProgress(0)
      this.change(id, { state: 'sending' })
      try {
        await api(setPlan, { params: { id: unit.id }, file, onProgress })
        this.change(id, { state: 'saved' })
      } catch (error) {
        const unfit = isRefusal(error, 'file_type_not_accepted') || isRefusal(error, 'file_unreadable')
        this.change(id, {
          failure: errorText(error),
          ...(unfit ? { state: 'unfit', unit: null } : { state: 'failed' }),
        })
        if (error instanceof Unreachable) break
      }
    }
    this.finish()
  }

  stop(): void {
    this.stopped = true
  }

  private advance(progress: number): void {
    this.progress = progress
  }

  private change(id: number, change: Partial<PlanFile>): void {
    this.plans = this.plans.map((plan) =>
      plan.id === id ? { ...plan, failure: undefined, ...change } : plan,
    )
  }

  private finish(): void {
    this.progress = undefined
    this.plans = [...this.plans].sort((a, b) => Number(!a.failure) - Number(!b.failure))
    void cache.invalidateQueries()
    snapshotsFollowOwnWrite()
  }
}

function needsALook({ unit, state }: PlanFile): number {
  if (state === 'unfit') return 1
  if (!unit) return 3
  return unit.planUrl ? 2 : 0
}
