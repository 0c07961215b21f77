import { MAX_CENTS } from '@crm/domain/money'
import type { SortOrder } from '@crm/domain/route'
import type { UnitSort } from '@crm/domain/stock/unit-contract'
import type { UnitStatus, UnitType } from '@crm/domain/stock/units'
import { makeAutoObservable, observableShallow, reaction } from 'mobx'
import { session } from '../../data/session'

interface UnitFilters {
  q: string
  projectId: string | undefined
  type: UnitType[]
  floor: number[]
  status: UnitStatus[]
  /** Null when blank, and NaN while what is typed is no amount. */
  minPrice: number | null
  maxPrice: number | null
}

export type UnitView = 'list' | 'building'

const NO_FILTERS: UnitFilters = {
  q: '',
  projectId: undefined,
  type: [],
  floor: [],
  status: [],
  minPrice: null,
  maxPrice: null,
}

/** How one list of units is filtered, sorted and shown. */
export class UnitSearch {
  filters = NO_FILTERS
  sort: UnitSort = 'lot'
  order: SortOrder = 'asc'
  /** Null until the user chooses: the screen's width then decides. */
  private chosenView: UnitView | null = null
  private lotBoxOpened = false

  constructor() {
    makeAutoObservable(this, { filters: observableShallow }, { autoBind: true })
  }

  /** The filters as the server takes them. */
  get query() {
    const { q, minPrice, maxPrice, ...choices } = this.filters
    return { ...choices, q: q.trim() || undefined, minPrice: amount(minPrice), maxPrice: amount(maxPrice) }
  }

  /** With the order, as a list or an export takes them. */
  get sortedQuery() {
    return { ...this.query, sort: this.sort, order: this.order }
  }

  get filtered(): boolean {
    return Object.values(this.query).some((value) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined,
    )
  }

  /** A phone shows the box for the lot number only when it is wanted. */
  get lotBoxShown(): boolean {
    return this.lotBoxOpened || this.filters.q !== ''
  }

  viewAt(wide: boolean): UnitView {
    return this.chosenView ?? (wide ? 'building' : 'list')
  }

  filter(change: Partial<UnitFilters>): void {
    Object.assign(this.filters, change)
  }

  clear(): void {
    this.filter(NO_FILTERS)
  }

  toggleLotBox(): void {
    this.lotBoxOpened = !this.lotBoxShown
    this.filter({ q: '' })
  }

  sortBy(sort: UnitSort, order: SortOrder): void {
    this.sort = sort
    this.order = order
  }

  show(view: UnitView): void {
    this.chosenView = view
  }
}

const searches = new Map<string | undefined, UnitSearch>()
reaction(
  () => session.user?.id,
  () => searches.clear(),
)

/** A project's search, or without one the whole stock's. It lasts until the user changes. */
export function unitSearchOf(projectId?: string): UnitSearch {
  const search = searches.get(projectId) ?? new UnitSearch()
  searches.set(projectId, search)
  return search
}

function amount(typed: number | null): number | undefined {
  return typed === null || Number.isNaN(typed) ? undefined : Math.min(typed, MAX_CENTS)
}
